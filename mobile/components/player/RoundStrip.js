import { clamp } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';

const MAX_VISIBLE_COUNT = 10;

/** One cell per set. A long block shows the ten around the current one. */
const RoundStrip = ({ sets, currentIndex }) => {
    const styles = useThemedStyles(createStyles);
    const firstIndex = clamp(currentIndex - 4, 0, Math.max(0, sets.length - MAX_VISIBLE_COUNT));
    return (
        <Row aria-hidden gap={spacing.xs}>
            {sets.slice(firstIndex, firstIndex + MAX_VISIBLE_COUNT).map(({ isDone }, offset) => {
                const index = firstIndex + offset;
                const isCurrent = index === currentIndex && !isDone;
                return (
                    <View
                        key={index}
                        style={[styles.cell, isDone && styles.done, isCurrent && styles.current]}
                    >
                        {isDone ? (
                            <AppIcon name="checkmark" size={16} color="primary" />
                        ) : (
                            <AppText
                                variant="smallStrong"
                                color={isCurrent ? 'onPrimary' : 'onSurfaceMuted'}
                                maxFontSizeMultiplier={1.2}
                            >
                                {index + 1}
                            </AppText>
                        )}
                    </View>
                );
            })}
        </Row>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        cell: {
            flex: 1,
            height: 28,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.thumbnail,
            backgroundColor: colors.surface,
        },
        done: { backgroundColor: colors.primarySoft },
        current: { backgroundColor: colors.primary },
    });

export default RoundStrip;
