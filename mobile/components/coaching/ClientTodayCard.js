import { formatNumber } from '@matside/domain/numbers';
import { formatCount } from '../../src/utils/format';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import ClientItemRow from './ClientItemRow';
import ClientLogRow from './ClientLogRow';

const formatAgainstTarget = (value, target) =>
    target ? `${formatNumber(value)} of ${formatNumber(target)}` : formatNumber(value);

const describeNutrition = ({ mealCount, kcal, proteinG, targetKcal, targetProteinG }) =>
    mealCount === 0
        ? { title: 'No meals logged yet' }
        : {
              title: `${formatAgainstTarget(kcal, targetKcal)} kcal`,
              subtitle: `${formatAgainstTarget(proteinG, targetProteinG)} g protein`,
          };

const describeHabits = habits => {
    const openTitles = habits.filter(habit => !habit.isMet).map(habit => habit.title);
    return {
        title: `${habits.length - openTitles.length} of ${formatCount(habits.length, 'habit')}`,
        subtitle: openTitles.length > 0 ? `Still to do: ${openTitles.join(', ')}` : 'All done',
    };
};

const ClientTodayCard = ({ client, onOpenTab, onOpenSchedule }) => {
    const { today, todayItems, recentLogs, tracking } = client;
    return (
        <ListCard>
            {recentLogs
                .filter(log => log.date === today)
                .map(log => (
                    <ClientLogRow key={log.id} log={log} clientName={client.displayName} hasDate={false} />
                ))}
            {todayItems
                .filter(item => item.status !== 'done')
                .map(item => (
                    <ClientItemRow key={item.id} item={item} today={today} onPress={onOpenSchedule} />
                ))}
            <ListRow
                {...describeNutrition(tracking.nutrition)}
                leading={<IconTile icon="restaurant-outline" tone="accent" />}
                onPress={() => onOpenTab('nutrition')}
            />
            {tracking.habits.length > 0 && (
                <ListRow
                    {...describeHabits(tracking.habits)}
                    leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
                    onPress={() => onOpenTab('habits')}
                />
            )}
            {tracking.sharedPhotoCount > 0 && (
                <ListRow
                    title={formatCount(tracking.sharedPhotoCount, 'progress photo')}
                    subtitle="Shared with you"
                    leading={<IconTile icon="image-outline" tone="neutral" />}
                    onPress={() => onOpenTab('photos')}
                />
            )}
        </ListCard>
    );
};

export default ClientTodayCard;
