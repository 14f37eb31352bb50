import ClientLogRow from '../../components/coaching/ClientLogRow';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryList from '../../components/coaching/QueryList';
import Screen from '../../components/Screen';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import { useClientLogsInfiniteQuery } from '../../src/store/coaching/clientQueries';

const ClientLogListScreen = ({ route }) => {
    const { clientId, clientName } = route.params;
    return (
        <Screen>
            <ClientScreenHeader title="Workouts" clientName={clientName} />
            <QueryList
                query={useRefetchOnReturn(useClientLogsInfiniteQuery(clientId))}
                emptyState={{
                    icon: 'barbell-outline',
                    title: 'No workouts yet',
                    message: `Every workout that ${clientName} logs shows up here.`,
                }}
                renderRow={log => <ClientLogRow log={log} clientName={clientName} />}
            />
        </Screen>
    );
};

export default ClientLogListScreen;
