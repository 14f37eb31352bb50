import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

/** One bar per `{ date, value }`, where a null value has no data. `metric` formats and colours them. */
const MetricBars = ({ days, metric }) => {
    const { colors } = useAppTheme();
    const maxValue = Math.max(1, ...days.map(day => day.value ?? 0));
    return (
        <View style={styles.bars}>
            {days.map(({ date, value }) => {
                const hasValue = value !== null;
                const barStyle = {
                    height: Math.max(MIN_BAR_HEIGHT, ((value ?? 0) / maxValue) * MAX_BAR_HEIGHT),
                    backgroundColor: colors[hasValue ? metric.color : 'border'],
                };
                return (
                    <View
                        key={date}
                        accessible
                        role="img"
                        aria-label={`${formatCalendarDate(date, 'dddd')}: ${hasValue ? metric.formatValue(value) : 'no data'}`}
                        style={styles.column}
                    >
                        <AppText variant="microStrong" color="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
                            {hasValue ? metric.formatShortValue(value) : '–'}
                        </AppText>
                        <View style={[styles.bar, barStyle]} />
                        <AppText variant="micro" color="onSurfaceMuted" maxFontSizeMultiplier={1.2}>
                            {formatCalendarDate(date, 'ddd')}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: { width: '56%', borderRadius: 6 },
});

export default MetricBars;
