import { addDays, countDaysBetween, getWeekStart, listDates } from '@matside/domain/dates';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useHabitCheckRange from '../../src/hooks/useHabitCheckRange';
import { selectIsOnline } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import HabitCalendarDay from './HabitCalendarDay';

const getMonthStart = date => `${date.slice(0, 7)}-01`;

const getMonthEnd = date => moment.utc(date).endOf('month').format('YYYY-MM-DD');

/** The Monday-to-Sunday weeks that cover `from` to `to`. */
const listWeeks = (from, to) => {
    const firstMonday = getWeekStart(from);
    const weekCount = Math.floor(countDaysBetween(firstMonday, to) / 7) + 1;
    return Array.from({ length: weekCount }, (_, index) => listDates(addDays(firstMonday, index * 7), 7));
};

/** A month of one habit, in which a past day can be checked. `onCountPress(date)` is for counted days. */
const HabitCalendar = ({ habit, today, onCountPress }) => {
    const [from, setFrom] = useState(getMonthStart(today));
    const to = getMonthEnd(from);
    const { status, reload, canCheck } = useHabitCheckRange(from, to);
    const isOnline = useSelector(selectIsOnline);
    const weeks = listWeeks(from, to);
    const noticeProps = isOnline
        ? { message: 'We couldn’t load this month.', action: { label: 'Try again', onPress: reload } }
        : { message: 'Days more than 4 weeks ago need a connection.' };

    const renderDay = date => (
        <View key={date} style={styles.column}>
            {date >= from && date <= to && (
                <HabitCalendarDay
                    habit={habit}
                    date={date}
                    isToday={date === today}
                    isDisabled={habit.isArchived || !canCheck(date)}
                    onCountPress={onCountPress}
                />
            )}
        </View>
    );

    return (
        <Card style={styles.card}>
            <Row isSpread>
                <IconButton
                    icon="chevron-back"
                    iconSize={20}
                    label="Previous month"
                    onPress={() => setFrom(getMonthStart(addDays(from, -1)))}
                />
                <AppText role="heading" variant="heading" aria-live="polite" maxFontSizeMultiplier={1.3}>
                    {formatCalendarDate(from, 'MMMM YYYY')}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    iconSize={20}
                    label="Next month"
                    disabled={to >= today}
                    onPress={() => setFrom(addDays(to, 1))}
                />
            </Row>
            <Row aria-hidden gap={0} style={styles.weekdays}>
                {weeks[0].map(date => (
                    <AppText
                        key={date}
                        variant="microStrong"
                        color="onSurfaceMuted"
                        align="center"
                        style={styles.column}
                    >
                        {formatCalendarDate(date, 'dd')[0]}
                    </AppText>
                ))}
            </Row>
            {weeks.map(week => (
                <Row key={week[0]} gap={0}>
                    {week.map(renderDay)}
                </Row>
            ))}
            {status === 'unavailable' && (
                <View style={styles.notice}>
                    <Notice tone="warning" icon="cloud-offline-outline" {...noticeProps} />
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: spacing.sm },
    weekdays: { marginVertical: spacing.xs },
    notice: { margin: spacing.xs },
    column: { flex: 1 },
});

export default HabitCalendar;
