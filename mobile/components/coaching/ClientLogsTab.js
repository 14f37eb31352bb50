import { useNavigation } from '@react-navigation/native';
import { getFirstName } from '../../src/utils/clientFormat';
import { formatCount } from '../../src/utils/format';
import { listOpenEnrollments } from '../../src/utils/planWeeks';
import AppText from '../AppText';
import Card from '../Card';
import EmptyState from '../EmptyState';
import ListCard from '../ListCard';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import ClientAboutCard from './ClientAboutCard';
import ClientLogRow from './ClientLogRow';
import ClientPlanCard from './ClientPlanCard';
import ClientShortcuts from './ClientShortcuts';
import ClientTodayCard from './ClientTodayCard';

const ClientLogsTab = ({ client, onOpenTab }) => {
    const navigation = useNavigation();
    const {
        id: clientId,
        displayName: clientName,
        today,
        preferredWorkoutTime,
        note,
        unreviewedCheckInCount,
    } = client;
    const enrollments = listOpenEnrollments(client.enrollments);
    const earlierLogs = client.recentLogs.filter(log => log.date !== today);
    const firstName = getFirstName(clientName);
    const openScreen = (routeName, params) =>
        navigation.push(routeName, { clientId, clientName, today, preferredWorkoutTime, ...params });

    return (
        <>
            {unreviewedCheckInCount > 0 && (
                <Notice
                    tone="primary"
                    icon="clipboard-outline"
                    message={`${formatCount(unreviewedCheckInCount, 'check-in')} waiting`}
                    action={{
                        label: 'Review',
                        onPress: () => navigation.push('CheckInReview', { clientId }),
                    }}
                />
            )}
            {enrollments.map(enrollment => (
                <ClientPlanCard key={enrollment.id} enrollment={enrollment} clientName={clientName} />
            ))}
            {enrollments.length === 0 && (
                <EmptyState
                    icon="calendar-outline"
                    tone="accent"
                    title="No plan right now"
                    message={`Assign one to get ${firstName} started.`}
                />
            )}

            <SectionHeader title="Today" />
            <ClientTodayCard
                client={client}
                onOpenTab={onOpenTab}
                onOpenSchedule={() => openScreen('ClientSchedule')}
            />
            <ClientShortcuts onOpen={openScreen} />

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

            <SectionHeader title={`About ${firstName}`} />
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
