import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, TONES, useAppTheme } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

// The gap between cells is padding, so that it belongs to their touch targets.
const CELL_PADDING = 1.5;

/** One day of the grid. `mark` is from assignMarks, and absent on a rest day. */
const PlanCell = ({ dayIndex, name, mark, isSelected, isLocked, onSelect }) => {
    const { colors, isDark } = useAppTheme();
    const { color, fill } = mark ? TONES[mark.tone] : { fill: isDark ? 'surfaceMuted' : 'background' };
    const isFilled = isSelected && Boolean(mark);
    return (
        <Touchable
            role="radio"
            aria-label={`${name}: ${mark?.title ?? 'rest day'}${isLocked ? ', past' : ''}`}
            aria-checked={isSelected}
            disabled={isLocked}
            onPress={() => onSelect(dayIndex)}
            style={styles.target}
        >
            <View
                style={[
                    styles.cell,
                    { backgroundColor: colors[isFilled ? color : fill] },
                    isSelected && !mark && [styles.outlinedCell, { borderColor: colors.primary }],
                ]}
            >
                {mark && (
                    <AppText
                        variant="smallStrong"
                        color={isFilled ? 'surface' : color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                        style={styles.label}
                    >
                        {mark.label}
                    </AppText>
                )}
                {!mark && !isLocked && (
                    <AppIcon name="add" size={16} color={isSelected ? 'primary' : 'onSurfaceMuted'} />
                )}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: { flex: 1, padding: CELL_PADDING },
    cell: {
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
    },
    outlinedCell: { borderWidth: 2 },
    label: { fontWeight: '800' },
});

export default memo(PlanCell);
