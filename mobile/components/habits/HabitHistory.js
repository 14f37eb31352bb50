import { getCurrentStreak } from '@matside/domain/streaks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { describeHabit } from '../../src/utils/habitFormat';
import AppText from '../AppText';
import StatRow from '../StatRow';
import HabitCalendar from './HabitCalendar';
import HabitCountSheet from './HabitCountSheet';

const toDayStat = (label, dayCount, color) => ({
    label,
    color,
    value: dayCount,
    unit: dayCount === 1 ? 'day' : 'days',
});

/** A habit's name, streaks and calendar. */
const HabitHistory = ({ habit }) => {
    const today = useSelector(selectToday);
    const [countedDate, setCountedDate] = useState(null);
    return (
        <>
            <View style={styles.titles}>
                <AppText role="heading" variant="title">
                    {habit.title}
                </AppText>
                <AppText color="onSurfaceVariant">
                    {joinDetails(
                        describeHabit(habit),
                        habit.reminderTime && `Reminder at ${habit.reminderTime}`,
                    )}
                </AppText>
            </View>
            <StatRow
                stats={[
                    toDayStat('Current streak', getCurrentStreak(habit.recentRuns, today), 'streak'),
                    toDayStat('Longest streak', habit.longestStreak),
                ]}
            />
            <HabitCalendar habit={habit} today={today} onCountPress={setCountedDate} />
            <AppText variant="small" color="onSurfaceMuted" align="center">
                {habit.isArchived
                    ? 'This habit is archived. Its history is kept.'
                    : 'Forgot to check a day? Tap it.'}
            </AppText>
            {countedDate && (
                <HabitCountSheet
                    habit={habit}
                    date={countedDate}
                    today={today}
                    onClose={() => setCountedDate(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    titles: { gap: spacing.xs },
});

export default HabitHistory;
