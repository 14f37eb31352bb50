import { useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import { selectAgenda } from '../../src/store/training/planSelectors';
import ListCard from '../ListCard';
import FreeDayCard from './FreeDayCard';
import ItemRow from './ItemRow';
import LogRow from './LogRow';
import useItemOptions from './useItemOptions';
import WorkoutHero from './WorkoutHero';

/** The workouts, activities and logs of one date. */
const DayAgenda = ({ date }) => {
    const today = useSelector(selectToday);
    const { items, otherLogs, openItemsOfPreviousDay } = useSelector(state => selectAgenda(state, date));
    const { openOptions, sheets } = useItemOptions();

    const workoutItems = items.filter(item => item.kind === 'workout');
    const heroItem = workoutItems.find(item => item.status === 'pending');
    const rowItems = [
        ...(date === today ? openItemsOfPreviousDay : []),
        ...items.filter(item => item !== heroItem),
    ];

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
                        <LogRow key={log.id} log={log} />
                    ))}
                </ListCard>
            )}
            {workoutItems.length + otherLogs.length === 0 && <FreeDayCard date={date} />}
            {sheets}
        </>
    );
};

export default DayAgenda;
