import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, TONES, useAppTheme } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

export const CELL_GAP = 3;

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
            hitSlop={CELL_GAP / 2}
            onPress={() => onSelect(dayIndex)}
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
        </Touchable>
    );
};

const styles = StyleSheet.create({
    cell: {
        flex: 1,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
    },
    outlinedCell: { borderWidth: 2 },
    label: { fontWeight: '800' },
});

export default memo(PlanCell);
