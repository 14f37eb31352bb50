import { MAX_HABIT_COUNT } from '@matside/domain/habits';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CircularProgress from '../../components/CircularProgress';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import ArchivedHabitList from '../../components/habits/ArchivedHabitList';
import OwnHabitCard from '../../components/habits/OwnHabitCard';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { selectToday } from '../../src/store/environment';
import { writeTypes } from '../../src/store/habits/definition';
import {
    selectActiveHabits,
    selectArchivedHabits,
    selectMetHabitCount,
} from '../../src/store/habits/selectors';
import { spacing } from '../../src/theme';

const WRITE_TYPES = Object.keys(writeTypes);
const INITIAL_CARD_COUNT = 5;
const TITLES_BY_REMAINING_COUNT = ['All done today', 'One to go today', 'Two to go today'];

const DaySummary = ({ metCount, habitCount }) => (
    <Row gap={spacing.md}>
        <CircularProgress fraction={metCount / habitCount} tone="success" size={56}>
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.1}>
                {metCount}/{habitCount}
            </AppText>
        </CircularProgress>
        <View style={styles.summaryText}>
            <AppText role="heading" variant="title">
                {TITLES_BY_REMAINING_COUNT[habitCount - metCount] ?? `${habitCount - metCount} to go today`}
            </AppText>
            <AppText variant="small" color="onSurfaceMuted">
                Your last 4 weeks, day by day
            </AppText>
        </View>
    </Row>
);

const HabitsScreen = ({ navigation }) => {
    const today = useSelector(selectToday);
    const habits = useSelector(selectActiveHabits);
    const archivedHabits = useSelector(selectArchivedHabits);
    const metCount = useSelector(state => selectMetHabitCount(state, today));
    const refresh = useRefresh();
    const isFull = habits.length + archivedHabits.length >= MAX_HABIT_COUNT;
    const openHabit = habit => navigation.navigate('HabitDetail', { habitId: habit.id });
    const addAction = {
        label: 'Add a habit',
        icon: 'add',
        disabled: isFull,
        onPress: () => navigation.navigate('HabitForm'),
    };

    const header = (
        <>
            <OfflineBanner />
            <FailedWriteList types={WRITE_TYPES} />
            <SnapshotContent>
                {habits.length > 0 ? (
                    <DaySummary metCount={metCount} habitCount={habits.length} />
                ) : (
                    <EmptyState
                        icon="flame-outline"
                        title={archivedHabits.length > 0 ? 'No active habits' : 'No habits yet'}
                        message="Pick one small thing to do every day. Seven days in a row earns a badge."
                        action={addAction}
                    />
                )}
            </SnapshotContent>
        </>
    );

    const footer = (
        <>
            {habits.length > 0 && <Button variant="secondary" {...addAction} />}
            <Notice
                tone="neutral"
                message={isFull && `You have ${MAX_HABIT_COUNT} habits. Delete one to add another.`}
            />
            <ArchivedHabitList habits={archivedHabits} onSelect={openHabit} />
        </>
    );

    return (
        <Screen>
            <StackHeader title="Habits" />
            <ScreenList
                data={habits}
                renderItem={({ item }) => (
                    <OwnHabitCard habit={item} today={today} onPress={() => openHabit(item)} />
                )}
                refresh={refresh}
                initialNumToRender={INITIAL_CARD_COUNT}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.section}
                ListFooterComponent={footer}
                ListFooterComponentStyle={styles.section}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    section: { gap: spacing.md },
    summaryText: { flex: 1 },
});

export default HabitsScreen;
