import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../../src/hooks/useIsLargeText';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import AppText from '../../AppText';
import FieldFrame from '../../FieldFrame';
import IconTile from '../../IconTile';
import Touchable from '../../Touchable';
import { GOAL_TYPES } from './goalTypes';

const GoalTypeField = ({ value, onChange }) => {
    const styles = useThemedStyles(createStyles);
    const isLargeText = useIsLargeText();
    return (
        <FieldFrame label="What are you aiming for?">
            <View role="radiogroup" aria-label="Goal type" style={styles.grid}>
                {Object.entries(GOAL_TYPES).map(([type, { label, description, icon, tone }]) => (
                    <Touchable
                        key={type}
                        role="radio"
                        aria-label={label}
                        aria-checked={type === value}
                        onPress={() => onChange(type)}
                        style={[
                            styles.option,
                            isLargeText && styles.rowOption,
                            type === value && styles.selectedOption,
                        ]}
                    >
                        <IconTile icon={icon} tone={tone} size={36} />
                        <View style={styles.text}>
                            <AppText variant="bodyStrong">{label}</AppText>
                            <AppText variant="small" color="onSurfaceMuted">
                                {description}
                            </AppText>
                        </View>
                    </Touchable>
                ))}
            </View>
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
        option: {
            flexGrow: 1,
            flexBasis: '40%',
            gap: spacing.sm,
            padding: spacing.md,
            borderRadius: radii.card,
            borderWidth: 2,
            borderColor: colors.surface,
            backgroundColor: colors.surface,
        },
        rowOption: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        text: { flexShrink: 1 },
        selectedOption: { borderColor: colors.primary },
    });

export default GoalTypeField;
