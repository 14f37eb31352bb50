import { useSelector } from 'react-redux';
import useFocusedSelector from '../../src/hooks/useFocusedSelector';
import { selectToday } from '../../src/store/environment';
import { selectWorkoutSession } from '../../src/store/player/selectors';
import { selectAgenda } from '../../src/store/training/planSelectors';
import ListCard from '../ListCard';
import AgendaLogRow from './AgendaLogRow';
import EmptyPastDay from './EmptyPastDay';
import ItemRow from './ItemRow';
import NextStepCard from './NextStepCard';
import useItemOptions from './useItemOptions';
import WorkoutHero from './WorkoutHero';

const selectStartedItemId = state => selectWorkoutSession(state)?.log.scheduledItemId;

/** The workouts, activities and logs of one date, except the workout that ResumeWorkoutCard shows. */
const DayAgenda = ({ date }) => {
    const today = useSelector(selectToday);
    const { items, otherLogs, openItemsOfPreviousDay } = useSelector(state => selectAgenda(state, date));
    const startedItemId = useFocusedSelector(selectStartedItemId);
    const { openOptions, sheets } = useItemOptions();

    const workoutItems = items.filter(item => item.kind === 'workout');
    const pendingItems = workoutItems.filter(item => item.status === 'pending');
    const heroItem = pendingItems.find(item => item.id !== startedItemId);
    const isRestDay = workoutItems.length + otherLogs.length === 0;
    const rowItems = [...(date === today ? openItemsOfPreviousDay : []), ...items].filter(
        item => item !== heroItem && item.id !== startedItemId,
    );

    return (
        <>
            {heroItem && <WorkoutHero item={heroItem} onOpenOptions={() => openOptions(heroItem)} />}
            {rowItems.length + otherLogs.length > 0 && (
                <ListCard>
                    {rowItems.map(item => (
                        <ItemRow
                            key={item.id}
                            item={item}
                            dayLabel={item.date < date && 'Yesterday'}
                            onPress={() => openOptions(item)}
                        />
                    ))}
                    {otherLogs.map(log => (
                        <AgendaLogRow key={log.id} log={log} />
                    ))}
                </ListCard>
            )}
            {date < today && items.length + otherLogs.length === 0 && <EmptyPastDay date={date} />}
            {date >= today && pendingItems.length === 0 && <NextStepCard date={date} isRestDay={isRestDay} />}
            {sheets}
        </>
    );
};

export default DayAgenda;
