import { getCurrentStreak } from '@matside/domain/streaks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HabitCalendar from '../../components/habits/HabitCalendar';
import HabitCountSheet from '../../components/habits/HabitCountSheet';
import LinkButton from '../../components/LinkButton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import StatRow from '../../components/StatRow';
import useConfirmation from '../../src/hooks/useConfirmation';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { changeHabit, removeHabit } from '../../src/store/habits/actions';
import { selectHabitById } from '../../src/store/habits/selectors';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { describeHabit } from '../../src/utils/habitFormat';

const toDayStat = (label, dayCount, color) => ({
    label,
    color,
    value: dayCount,
    unit: dayCount === 1 ? 'day' : 'days',
});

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

const HabitActions = ({ habit, onLeave }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const setArchived = isArchived => dispatch(changeHabit(habit, { isArchived }));

    const handleArchive = () => {
        onLeave();
        setArchived(true);
        showSnackbar(`${habit.title} archived`, { label: 'Undo', onPress: () => setArchived(false) });
    };

    const confirmHabitDeletion = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Delete this habit?',
            message: 'Its history goes with it. The badges you earned stay.',
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            onLeave();
            dispatch(removeHabit(habit));
        }
    };

    return habit.isArchived ? (
        <>
            <Button label="Restore habit" variant="secondary" onPress={() => setArchived(false)} />
            <Button label="Delete habit" variant="danger" onPress={confirmHabitDeletion} />
        </>
    ) : (
        <Button label="Archive habit" icon="archive-outline" variant="neutral" onPress={handleArchive} />
    );
};

const HabitDetailScreen = ({ navigation, route }) => {
    const { habitId } = route.params;
    const habit = useSelector(state => selectHabitById(state, habitId));
    return (
        <Screen>
            <StackHeader
                title="Habit"
                trailing={
                    habit && (
                        <LinkButton
                            label="Edit"
                            onPress={() => navigation.navigate('HabitForm', { habitId })}
                            style={styles.edit}
                        />
                    )
                }
            />
            <ScreenScrollView>
                <OfflineBanner />
                {habit ? (
                    <>
                        <HabitHistory habit={habit} />
                        <HabitActions habit={habit} onLeave={navigation.goBack} />
                    </>
                ) : (
                    <EmptyState
                        icon="flame-outline"
                        title="This habit was deleted"
                        message="Go back to see your other habits."
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    titles: { gap: spacing.xs },
    edit: { marginHorizontal: 0 },
});

export default HabitDetailScreen;
