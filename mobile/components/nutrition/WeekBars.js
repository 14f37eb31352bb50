import { formatNumber } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useAppTheme, useThemedStyles } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import Touchable from '../Touchable';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** One bar for each of `bars` (`{ date, amount }`), over a line at `target`. */
const WeekBars = ({ bars, target, tone, selectedDate, formatAmount, onSelect }) => {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const maxAmount = Math.max(1, target ?? 0, ...bars.map(bar => bar.amount));
    const getHeight = amount => Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amount) / maxAmount);
    return (
        <View style={styles.chart}>
            {Boolean(target) && (
                <View style={[styles.targetLine, { top: PLOT_HEIGHT - getHeight(target) }]} />
            )}
            {bars.map(({ date, amount }) => {
                const isSelected = date === selectedDate;
                const labelProps = {
                    color: isSelected ? 'onSurface' : 'onSurfaceMuted',
                    maxFontSizeMultiplier: 1.15,
                    numberOfLines: 1,
                };
                const backgroundColor = colors[amount > 0 ? TONES[tone].color : 'borderStrong'];
                return (
                    <Touchable
                        key={date}
                        aria-label={`${formatCalendarDate(date, 'dddd D MMMM')}: ${formatAmount(amount)}`}
                        onPress={() => onSelect(date)}
                        style={styles.column}
                    >
                        <View style={styles.plot}>
                            <View
                                style={[
                                    styles.bar,
                                    !isSelected && styles.unselectedBar,
                                    { height: getHeight(amount), backgroundColor },
                                ]}
                            />
                        </View>
                        <AppText variant="microStrong" {...labelProps}>
                            {formatCalendarDate(date, 'ddd')}
                        </AppText>
                        <AppText variant="micro" {...labelProps}>
                            {amount > 0 ? formatNumber(amount) : '–'}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        chart: { flexDirection: 'row', marginTop: spacing.xs },
        column: { flex: 1, alignItems: 'center' },
        plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', marginBottom: 6 },
        bar: { width: 24, borderRadius: radii.thumbnail },
        unselectedBar: { opacity: 0.4 },
        targetLine: {
            position: 'absolute',
            left: 0,
            right: 0,
            height: 1,
            backgroundColor: colors.borderStrong,
        },
    });

export default WeekBars;
