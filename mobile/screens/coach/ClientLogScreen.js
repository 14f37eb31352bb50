import { useSelector } from 'react-redux';
import ClientLogContent from '../../components/coaching/ClientLogContent';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryOfflineBanner from '../../components/coaching/QueryOfflineBanner';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import useRefresh from '../../src/hooks/useRefresh';
import { useClientLogQuery } from '../../src/store/coaching/clientQueries';
import { selectToday } from '../../src/store/environment';
import { formatDay, joinDetails } from '../../src/utils/format';

const ClientLogScreen = ({ route }) => {
    const { logId, clientName, hasCommentsFirst } = route.params;
    const query = useClientLogQuery(logId);
    const refresh = useRefresh(query.refetch);
    const today = useSelector(selectToday);
    const log = query.currentData;
    return (
        <Screen>
            <ClientScreenHeader
                title={log?.title ?? 'Workout'}
                clientName={joinDetails(clientName, log && formatDay(log.date, today))}
            />
            <ScreenScrollView refresh={refresh}>
                <QueryOfflineBanner query={query} />
                {query.error?.status === 404 ? (
                    <EmptyState
                        icon="barbell-outline"
                        tone="neutral"
                        title="This workout isn’t available"
                        message={`${clientName} deleted it, or is no longer your client.`}
                    />
                ) : (
                    <QueryContent query={query} skeleton={<Skeleton rowCount={6} />}>
                        {() => <ClientLogContent log={log} hasCommentsFirst={hasCommentsFirst} />}
                    </QueryContent>
                )}
            </ScreenScrollView>
        </Screen>
    );
};

export default ClientLogScreen;
