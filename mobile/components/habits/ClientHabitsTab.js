import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useClientToday from '../../src/hooks/useClientToday';
import { useGetClientHabitsQuery } from '../../src/store/habits/endpoints';
import { spacing } from '../../src/theme';
import { describeHabit } from '../../src/utils/habitFormat';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import ArchivedHabitList from './ArchivedHabitList';
import HabitCard from './HabitCard';

/** A client's habits and streaks, for their coach. */
const ClientHabitsTab = ({ client }) => {
    const navigation = useNavigation();
    const today = useClientToday(client);
    const query = useGetClientHabitsQuery({ userId: client.id, date: today });
    const editHabit = habit =>
        navigation.navigate('ClientHabitForm', { habit, clientName: client.displayName });
    const assignAction = {
        label: 'Assign a habit',
        icon: 'add',
        onPress: () => navigation.navigate('AssignHabit', { clientIds: [client.id] }),
    };

    const renderHabits = ({ habits, checks }) => {
        const activeHabits = habits.filter(habit => !habit.isArchived);
        return (
            <View style={styles.cards}>
                {activeHabits.map(habit => (
                    <HabitCard
                        key={habit.id}
                        habit={habit}
                        count={checks.find(check => check.habitId === habit.id)?.count ?? 0}
                        today={today}
                        subtitle={describeHabit(habit, `${client.displayName}’s own habit`)}
                        onPress={() => editHabit(habit)}
                    />
                ))}
                {activeHabits.length === 0 && (
                    <EmptyState
                        icon="flame-outline"
                        title="No habits yet"
                        message={`Give ${client.displayName} one small thing to do every day.`}
                        action={assignAction}
                    />
                )}
                <ArchivedHabitList habits={habits.filter(habit => habit.isArchived)} onSelect={editHabit} />
            </View>
        );
    };

    return <QueryContent query={query}>{renderHabits}</QueryContent>;
};

const styles = StyleSheet.create({
    cards: { gap: spacing.md },
});

export default ClientHabitsTab;
