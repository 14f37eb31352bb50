import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import CheckInCard from '../../components/checkIns/CheckInCard';
import CheckInStatusPill from '../../components/checkIns/CheckInStatusPill';
import FailedWriteList from '../../components/FailedWriteList';
import OfflineBanner from '../../components/OfflineBanner';
import HistoryEmptyState from '../../components/progress/HistoryEmptyState';
import HistoryNotice from '../../components/progress/HistoryNotice';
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
    const history = useRecordRange(checkInCollection, {});
    const refresh = useRefresh(history.reload);
    useNotificationReceipt(checkIns.find(checkIn => checkIn.reply)?.id);

    const emptyState = (
        <HistoryEmptyState
            history={history}
            skeleton={<Skeleton />}
            icon="clipboard-outline"
            title="No check-ins yet"
            message={
                coachName
                    ? `Once a week, tell ${coachName} how it’s going. It takes a minute.`
                    : 'Connect with a coach in Settings to send weekly check-ins.'
            }
        />
    );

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
                        <HistoryNotice history={history} />
                    </>
                }
                ListEmptyComponent={emptyState}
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
