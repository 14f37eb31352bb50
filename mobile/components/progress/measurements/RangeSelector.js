import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useThemedStyles } from '../../../src/theme';
import AppIcon from '../../AppIcon';
import AppText from '../../AppText';
import BottomSheet from '../../BottomSheet';
import ListRow from '../../ListRow';
import Touchable from '../../Touchable';
import { RANGES } from './ranges';

const RangeSelector = ({ value, onChange }) => {
    const styles = useThemedStyles(createStyles);
    const [isOpen, setIsOpen] = useState(false);

    const chooseRange = range => {
        setIsOpen(false);
        onChange(range);
    };

    return (
        <>
            <Touchable
                aria-label={`Range: ${value.label}`}
                hitSlop={spacing.xs}
                onPress={() => setIsOpen(true)}
                style={styles.button}
            >
                <AppText variant="smallStrong" color="onSurfaceVariant">
                    {value.label}
                </AppText>
                <AppIcon name="chevron-down" size={16} color="onSurfaceVariant" />
            </Touchable>
            {isOpen && (
                <BottomSheet title="Range" onClose={() => setIsOpen(false)}>
                    <View role="radiogroup" aria-label="Range" style={styles.rows}>
                        {RANGES.map(range => (
                            <ListRow
                                key={range.label}
                                role="radio"
                                aria-checked={range === value}
                                title={range.label}
                                trailing={range === value && <AppIcon name="checkmark" color="primary" />}
                                hasChevron={false}
                                onPress={() => chooseRange(range)}
                            />
                        ))}
                    </View>
                </BottomSheet>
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
        rows: { marginHorizontal: -spacing.lg },
    });

export default RangeSelector;
