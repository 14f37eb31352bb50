import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useAppTheme, useThemedStyles } from '../../../src/theme';
import AppIcon from '../../AppIcon';
import AppText from '../../AppText';
import OptionSheet from '../../OptionSheet';
import Touchable from '../../Touchable';
import { RANGES } from './ranges';

const OPTIONS = RANGES.map(range => ({ value: range, label: range.label }));

/** While `isLoading`, the chart may lack the earlier part of the range. */
const RangeSelector = ({ value, isLoading, onChange }) => {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <Touchable
                aria-label={`Range: ${value.label}`}
                aria-busy={isLoading}
                hitSlop={spacing.xs}
                onPress={() => setIsOpen(true)}
                style={styles.button}
            >
                <AppText variant="smallStrong" color="onSurfaceVariant">
                    {value.label}
                </AppText>
                {isLoading ? (
                    <ActivityIndicator color={colors.primary} />
                ) : (
                    <AppIcon name="chevron-down" size={20} color="onSurfaceVariant" />
                )}
            </Touchable>
            {isOpen && (
                <OptionSheet
                    title="Range"
                    options={OPTIONS}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        button: {
            minHeight: sizes.chip,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.xs,
            paddingLeft: spacing.lg,
            paddingRight: spacing.md,
            borderRadius: radii.pill,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
        },
    });

export default RangeSelector;
