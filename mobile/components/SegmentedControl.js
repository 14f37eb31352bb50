import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{ value, label }`. */
const SegmentedControl = ({ options, value, onChange, style }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <View role="tablist" style={[styles.track, style]}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        hitSlop={{ top: 3, bottom: 3 }}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selectedSegment]}
                    >
                        <AppText
                            variant="smallStrong"
                            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1.3}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: {
            minHeight: sizes.touchTarget,
            flexDirection: 'row',
            padding: 3,
            borderRadius: radii.input,
            backgroundColor: colors.segmentTrack,
        },
        segment: {
            flexGrow: 1,
            flexShrink: 1,
            minWidth: sizes.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: spacing.xs,
            borderRadius: radii.input - 2,
        },
        selectedSegment: {
            backgroundColor: colors.segmentSelected,
            boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
        },
    });

export default memo(SegmentedControl);
