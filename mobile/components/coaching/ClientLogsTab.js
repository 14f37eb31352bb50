import { useNavigation } from '@react-navigation/native';
import { listOpenEnrollments } from '../../src/utils/planWeeks';
import AppText from '../AppText';
import Card from '../Card';
import EmptyState from '../EmptyState';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Pill from '../Pill';
import SectionHeader from '../SectionHeader';
import ClientAboutCard from './ClientAboutCard';
import ClientLogRow from './ClientLogRow';
import ClientPlanCard from './ClientPlanCard';
import ClientTodayCard from './ClientTodayCard';

const ClientLogsTab = ({ client, onOpenTab }) => {
    const navigation = useNavigation();
    const { id: clientId, displayName: clientName, today, note, unreviewedCheckInCount } = client;
    const enrollments = listOpenEnrollments(client.enrollments);
    const earlierLogs = client.recentLogs.filter(log => log.date !== today);
    const openScreen = (name, params) => navigation.push(name, { clientId, clientName, ...params });
    const openSchedule = () =>
        openScreen('ClientSchedule', { today, preferredWorkoutTime: client.preferredWorkoutTime });

    return (
        <>
            {enrollments.map(enrollment => (
                <ClientPlanCard key={enrollment.id} enrollment={enrollment} clientName={clientName} />
            ))}
            {enrollments.length === 0 && (
                <EmptyState
                    icon="calendar-outline"
                    tone="accent"
                    title="No plan right now"
                    message={`Assign one to get ${clientName} started.`}
                />
            )}

            <SectionHeader title="Today" />
            <ClientTodayCard client={client} onOpenTab={onOpenTab} onOpenSchedule={openSchedule} />

            {earlierLogs.length > 0 && (
                <>
                    <SectionHeader
                        title="Recent workouts"
                        action={{ label: 'See all', onPress: () => openScreen('ClientLogs') }}
                    />
                    <ListCard>
                        {earlierLogs.map(log => (
                            <ClientLogRow key={log.id} log={log} clientName={clientName} />
                        ))}
                    </ListCard>
                </>
            )}

            <SectionHeader title="Records" />
            <ListCard>
                <ListRow
                    title="Schedule"
                    leading={<IconTile icon="calendar-outline" tone="accent" />}
                    onPress={openSchedule}
                />
                <ListRow
                    title="Personal bests"
                    leading={<IconTile icon="trophy-outline" tone="warning" />}
                    onPress={() => openScreen('ClientBests')}
                />
                <ListRow
                    title="Check-ins"
                    leading={<IconTile icon="clipboard-outline" />}
                    trailing={
                        unreviewedCheckInCount > 0 && (
                            <Pill label={`${unreviewedCheckInCount} to review`} tone="primary" />
                        )
                    }
                    onPress={() => openScreen('ClientCheckIns')}
                />
            </ListCard>

            <SectionHeader title={`About ${clientName}`} />
            <ClientAboutCard client={client} />

            <SectionHeader
                title="Private notes"
                action={{
                    label: note ? 'Edit notes' : 'Add notes',
                    onPress: () => openScreen('ClientNote', { text: note }),
                }}
            />
            <Card>
                <AppText selectable color={note ? 'onSurface' : 'onSurfaceMuted'}>
                    {note || 'Goals, preferences, things to follow up. Only you can see them.'}
                </AppText>
            </Card>
        </>
    );
};

export default ClientLogsTab;
