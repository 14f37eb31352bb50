import Button from '../../components/Button';
import CheckInCard from '../../components/checkIns/CheckInCard';
import CheckInStatusPill from '../../components/checkIns/CheckInStatusPill';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryList from '../../components/coaching/QueryList';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import { useClientCheckInsInfiniteQuery } from '../../src/store/coaching/checkInQueries';

const ClientCheckInsScreen = ({ navigation, route }) => {
    const { clientId, clientName } = route.params;
    const query = useRefetchOnReturn(useClientCheckInsInfiniteQuery(clientId));

    const renderCheckIn = checkIn =>
        checkIn.reviewedAt ? (
            <CheckInCard checkIn={checkIn} status={<CheckInStatusPill checkIn={checkIn} />} />
        ) : (
            <CheckInCard checkIn={checkIn} status={<Pill label="To review" tone="primary" />}>
                <Button
                    label="Reply"
                    variant="secondary"
                    isCompact
                    onPress={() => navigation.push('CheckInReview', { checkInId: checkIn.id })}
                />
            </CheckInCard>
        );

    return (
        <Screen>
            <ClientScreenHeader title="Check-ins" clientName={clientName} />
            <QueryList
                query={query}
                hasCardRows
                emptyState={{
                    icon: 'clipboard-outline',
                    title: 'No check-ins yet',
                    message: `Matside asks ${clientName} for one every week.`,
                }}
                renderRow={renderCheckIn}
            />
        </Screen>
    );
};

export default ClientCheckInsScreen;
