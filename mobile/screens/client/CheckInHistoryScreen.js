import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import CheckInCard from '../../components/checkIns/CheckInCard';
import CheckInStatusPill from '../../components/checkIns/CheckInStatusPill';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import FailedWriteList from '../../components/FailedWriteList';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import Skeleton from '../../components/Skeleton';
import StackHeader from '../../components/StackHeader';
import useNotificationReceipt from '../../src/hooks/useNotificationReceipt';
import useRecordRange from '../../src/hooks/useRecordRange';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { checkIns as checkInCollection } from '../../src/store/coaching/collections';
import { selectCheckIns } from '../../src/store/coaching/selectors';
import { spacing } from '../../src/theme';

const CheckInHistoryScreen = ({ navigation }) => {
    const coachName = useSelector(state => selectUser(state)?.coachName);
    const checkIns = useSelector(selectCheckIns);
    const { status, reload } = useRecordRange(checkInCollection, {});
    const refresh = useRefresh(reload);
    useNotificationReceipt(checkIns.find(checkIn => checkIn.reply)?.id);

    const emptyComponents = {
        loading: <Skeleton />,
        unavailable: <ErrorState onRetry={reload} />,
        loaded: (
            <EmptyState
                icon="clipboard-outline"
                title="No check-ins yet"
                message={
                    coachName
                        ? `Once a week, tell ${coachName} how it’s going. It takes a minute.`
                        : 'Connect with a coach in Settings to send weekly check-ins.'
                }
            />
        ),
    };

    return (
        <Screen>
            <StackHeader title="Check-ins" />
            <ScreenList
                data={checkIns}
                renderItem={({ item }) => (
                    <CheckInCard checkIn={item} status={<CheckInStatusPill checkIn={item} />} />
                )}
                refresh={refresh}
                ListHeaderComponentStyle={styles.header}
                ListHeaderComponent={
                    <>
                        <OfflineBanner message="Check in anyway, we’ll send it later." />
                        <FailedWriteList types={['createCheckIn']} />
                    </>
                }
                ListEmptyComponent={emptyComponents[status]}
            />
            {Boolean(coachName) && (
                <ActionFooter>
                    <Button
                        label="New check-in"
                        isFlexible
                        onPress={() => navigation.navigate('CheckInForm')}
                    />
                </ActionFooter>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});

export default CheckInHistoryScreen;
