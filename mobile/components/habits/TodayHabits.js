import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useHabitCheckRange from '../../src/hooks/useHabitCheckRange';
import { selectToday } from '../../src/store/environment';
import { selectActiveHabits, selectMetHabitCount } from '../../src/store/habits/selectors';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import HabitRow from './HabitRow';

/** The Habits section of Today, for the day being viewed. */
const TodayHabits = ({ date }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const habits = useSelector(selectActiveHabits);
    const metCount = useSelector(state => selectMetHabitCount(state, date));
    const { canCheck } = useHabitCheckRange(date, date);
    const hasHabits = habits.length > 0;
    return (
        <>
            <SectionHeader
                title="Habits"
                detail={hasHabits && canCheck(date) && `${metCount} of ${habits.length} done`}
                action={{
                    label: 'See all',
                    'aria-label': 'See all habits',
                    onPress: () => navigation.navigate('Habits'),
                }}
            />
            <ListCard>
                {habits.map(habit => (
                    <HabitRow
                        key={habit.id}
                        habit={habit}
                        date={date}
                        today={today}
                        isDisabled={!canCheck(date)}
                    />
                ))}
                {!hasHabits && (
                    <ListRow
                        title="Add your first habit"
                        subtitle="Seven days in a row earns a badge"
                        leading={<IconTile icon="add" />}
                        onPress={() => navigation.navigate('HabitForm')}
                    />
                )}
            </ListCard>
        </>
    );
};

export default TodayHabits;
