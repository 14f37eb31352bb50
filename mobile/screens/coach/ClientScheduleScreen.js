import { COMPLIANCE_DAY_COUNT } from '@matside/domain/coaching';
import { addDays } from '@matside/domain/dates';
import { useState } from 'react';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ClientItemRow from '../../components/coaching/ClientItemRow';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryList from '../../components/coaching/QueryList';
import DateTimePicker from '../../components/DateTimePicker';
import LinkButton from '../../components/LinkButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import useRequestAction from '../../src/hooks/useRequestAction';
import { useChangeClientItemMutation, useClientScheduleQuery } from '../../src/store/coaching/clientQueries';
import { formatDay } from '../../src/utils/format';

const PERIODS = [
    {
        value: 'upcoming',
        label: 'Upcoming',
        getRange: today => ({ from: today }),
        emptyMessage: 'Assign a plan or schedule an activity.',
    },
    {
        value: 'past',
        label: 'Last 4 weeks',
        getRange: today => ({
            from: addDays(today, -COMPLIANCE_DAY_COUNT),
            to: addDays(today, -1),
            isLatestFirst: true,
        }),
        emptyMessage: 'Done and missed workouts show up here.',
    },
];

/** Dates and times are the client's. An activity opens in its form, and a workout in its overview. */
const ClientScheduleScreen = ({ navigation, route }) => {
    const { clientId, clientName, today } = route.params;
    const runAction = useRequestAction();
    const [periodName, setPeriodName] = useState('upcoming');
    const [movingItem, setMovingItem] = useState(null);
    const period = PERIODS.find(({ value }) => value === periodName);
    const query = useClientScheduleQuery({ userId: clientId, ...period.getRange(today) });
    const [changeItem] = useChangeClientItemMutation();

    const openActivityForm = item => navigation.push('ClientActivity', { ...route.params, item });
    const openItem = item =>
        item.kind === 'activity'
            ? openActivityForm(item)
            : navigation.push('WorkoutOverview', { workoutId: item.refId });

    const renderItemRow = item => {
        const isOpen = item.status !== 'done';
        const moveButton = (
            <LinkButton
                label="Move"
                aria-label={`Move ${item.title} from ${formatDay(item.date, today)}`}
                onPress={() => setMovingItem(item)}
            />
        );
        return (
            <ClientItemRow
                item={item}
                today={today}
                action={isOpen && moveButton}
                onPress={isOpen || item.kind === 'workout' ? () => openItem(item) : undefined}
            />
        );
    };

    const handleMove = date =>
        runAction({
            sendRequest: () => changeItem({ id: movingItem.id, date }).unwrap(),
            successMessage: `${movingItem.title} moved to ${formatDay(date, today)}`,
        });

    return (
        <Screen>
            <ClientScreenHeader title="Schedule" clientName={clientName} />
            <QueryList
                query={query}
                header={<SegmentedControl options={PERIODS} value={periodName} onChange={setPeriodName} />}
                emptyState={{
                    icon: 'calendar-outline',
                    title: 'Nothing scheduled',
                    message: period.emptyMessage,
                }}
                renderRow={renderItemRow}
            />
            <ActionFooter>
                <Button label="Schedule an activity" isFlexible onPress={() => openActivityForm()} />
            </ActionFooter>
            <DateTimePicker
                isOpen={Boolean(movingItem)}
                mode="date"
                value={movingItem?.date > today ? movingItem.date : today}
                minDate={today}
                onChange={handleMove}
                onClose={() => setMovingItem(null)}
            />
        </Screen>
    );
};

export default ClientScheduleScreen;
