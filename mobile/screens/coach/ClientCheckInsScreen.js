import { StyleSheet } from 'react-native';
import CheckInCard from '../../components/checkIns/CheckInCard';
import CheckInStatusPill from '../../components/checkIns/CheckInStatusPill';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryList from '../../components/coaching/QueryList';
import LinkButton from '../../components/LinkButton';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import { useClientCheckInsInfiniteQuery } from '../../src/store/coaching/checkInQueries';

const ClientCheckInsScreen = ({ navigation, route }) => {
    const { clientId, clientName } = route.params;
    const query = useRefetchOnReturn(useClientCheckInsInfiniteQuery(clientId));

    const renderCheckIn = checkIn => (
        <CheckInCard
            checkIn={checkIn}
            status={
                checkIn.reviewedAt ? (
                    <CheckInStatusPill checkIn={checkIn} />
                ) : (
                    <Pill label="To review" tone="primary" />
                )
            }
        >
            <LinkButton
                label={checkIn.reply ? 'Edit reply' : 'Reply'}
                onPress={() => navigation.push('CheckInReply', { checkIn, clientName })}
                style={styles.replyButton}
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

const styles = StyleSheet.create({
    replyButton: { alignSelf: 'flex-end' },
});

export default ClientCheckInsScreen;
