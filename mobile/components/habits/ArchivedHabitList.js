import { formatCount } from '../../src/utils/format';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const ArchivedHabitList = ({ habits, onSelect }) =>
    habits.length > 0 && (
        <>
            <SectionHeader title="Archived" />
            <ListCard>
                {habits.map(habit => (
                    <ListRow
                        key={habit.id}
                        title={habit.title}
                        subtitle={`Longest streak: ${formatCount(habit.longestStreak, 'day')}`}
                        leading={<IconTile icon="archive-outline" tone="neutral" />}
                        onPress={() => onSelect(habit)}
                    />
                ))}
            </ListCard>
        </>
    );

export default ArchivedHabitList;
