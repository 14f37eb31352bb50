import { useClientDetailQuery } from '../../src/store/coaching/clientQueries';
import ClientLogRow from '../coaching/ClientLogRow';
import ListCard from '../ListCard';
import SectionHeader from '../SectionHeader';

const SHOWN_LOG_COUNT = 3;

/** The client's latest workouts, to inform a reply. Renders nothing until they have loaded. */
const CheckInContext = ({ clientId }) => {
    const { currentData: client } = useClientDetailQuery(clientId);
    if (!client?.recentLogs.length) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title="Recent workouts"
                aside={client.compliancePercent !== null && `${client.compliancePercent}% compliance`}
            />
            <ListCard>
                {client.recentLogs.slice(0, SHOWN_LOG_COUNT).map(log => (
                    <ClientLogRow key={log.id} log={log} clientName={client.displayName} />
                ))}
            </ListCard>
        </>
    );
};

export default CheckInContext;
