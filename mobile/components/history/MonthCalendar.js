import { countDaysBetween, getWeekStart, listDates } from '@matside/domain/dates';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';
import { formatCount, formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';

/** Returns the first and last date of a `YYYY-MM` month. */
export const getMonthRange = month => ({
    from: `${month}-01`,
    to: moment.utc(month).endOf('month').format('YYYY-MM-DD'),
});

const addMonths = (month, count) => moment.utc(month).add(count, 'months').format('YYYY-MM');

const listWeeks = month => {
    const { from, to } = getMonthRange(month);
    const firstDate = getWeekStart(from);
    const weekCount = Math.floor(countDaysBetween(firstDate, to) / 7) + 1;
    const dates = listDates(firstDate, weekCount * 7);
    return Array.from({ length: weekCount }, (_, index) => dates.slice(index * 7, index * 7 + 7));
};

const DayCell = ({ date, today, logCount, isSelected, onPress }) => {
    const styles = useThemedStyles(createStyles);
    const unselectedColor = logCount > 0 ? 'primary' : 'onSurface';
    return (
        <Touchable
            aria-label={`${formatCalendarDate(date, 'D MMMM')}, ${formatCount(logCount, 'workout')}`}
            aria-selected={isSelected}
            disabled={date > today}
            onPress={onPress}
            style={styles.cell}
        >
            <View
                style={[
                    styles.day,
                    logCount > 0 && styles.trainedDay,
                    date === today && styles.today,
                    isSelected && styles.selectedDay,
                ]}
            >
                <AppText
                    variant={logCount > 0 ? 'bodyStrong' : 'body'}
                    color={isSelected ? 'onPrimary' : unselectedColor}
                    maxFontSizeMultiplier={1.3}
                >
                    {formatCalendarDate(date, 'D')}
                </AppText>
                {logCount > 0 && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
            </View>
        </Touchable>
    );
};

/** A month, Monday first, that marks the days of `logs`. A second tap on the selected date clears it. */
const MonthCalendar = ({ month, today, logs, selectedDate, onSelectDate, onChangeMonth }) => {
    const styles = useThemedStyles(createStyles);
    const weeks = listWeeks(month);
    return (
        <Card isFlush style={styles.card}>
            <Row isSpread>
                <IconButton
                    icon="chevron-back"
                    label="Previous month"
                    iconSize={20}
                    onPress={() => onChangeMonth(addMonths(month, -1))}
                />
                <AppText role="heading" aria-live="polite" variant="heading" maxFontSizeMultiplier={1.4}>
                    {formatCalendarDate(month, 'MMMM YYYY')}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    label="Next month"
                    iconSize={20}
                    disabled={today.startsWith(month)}
                    onPress={() => onChangeMonth(addMonths(month, 1))}
                />
            </Row>
            <Row aria-hidden gap={0}>
                {weeks[0].map(date => (
                    <AppText
                        key={date}
                        variant="microStrong"
                        color="onSurfaceMuted"
                        maxFontSizeMultiplier={1.3}
                        style={styles.weekday}
                    >
                        {formatCalendarDate(date, 'ddd')}
                    </AppText>
                ))}
            </Row>
            {weeks.map(week => (
                <Row key={week[0]} gap={0}>
                    {week.map(date =>
                        date.startsWith(month) ? (
                            <DayCell
                                key={date}
                                date={date}
                                today={today}
                                logCount={logs.filter(log => log.date === date).length}
                                isSelected={date === selectedDate}
                                onPress={() => onSelectDate(date === selectedDate ? null : date)}
                            />
                        ) : (
                            <View key={date} style={styles.cell} />
                        ),
                    )}
                </Row>
            ))}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { padding: spacing.xs, paddingBottom: spacing.sm },
        weekday: { flex: 1, marginBottom: spacing.xs, textAlign: 'center' },
        cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
        day: {
            width: 37,
            height: 37,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.input,
        },
        trainedDay: { backgroundColor: colors.primarySoft },
        today: { borderWidth: 1.5, borderColor: colors.primary },
        selectedDay: { backgroundColor: colors.primary },
        dot: {
            position: 'absolute',
            bottom: 3,
            width: 4,
            height: 4,
            borderRadius: 2,
            backgroundColor: colors.primary,
        },
        selectedDot: { backgroundColor: colors.onPrimary },
    });

export default MonthCalendar;
