import { useState } from 'react';
import AppText from '../../components/AppText';
import CheckInReviewForm from '../../components/checkIns/CheckInReviewForm';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useUnreviewedCheckInsQuery } from '../../src/store/coaching/checkInQueries';
import { formatCount, joinDetails } from '../../src/utils/format';

/** Steps through the unreviewed check-ins, oldest first. `checkInId` or `clientId` chooses the first one. */
const CheckInQueueScreen = ({ navigation, route }) => {
    const { checkInId, clientId } = route.params ?? {};
    const query = useUnreviewedCheckInsQuery();
    const [reviewedIds, setReviewedIds] = useState([]);
    const [skippedIds, setSkippedIds] = useState([]);
    const [shownId, setShownId] = useState(checkInId);

    const queue = (query.currentData ?? []).filter(
        ({ id }) => !reviewedIds.includes(id) && !skippedIds.includes(id),
    );
    // A refetch may reorder the queue, which must not replace the check-in whose reply is being typed.
    const checkIn =
        queue.find(({ id }) => id === shownId) ?? queue.find(({ userId }) => userId === clientId) ?? queue[0];
    if (checkIn && checkIn.id !== shownId && !query.isFetching) {
        setShownId(checkIn.id);
    }

    const renderEnd = () => (
        <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={skippedIds.length > 0 ? 'That’s all for now' : 'All caught up'}
            message={
                skippedIds.length > 0
                    ? `${formatCount(skippedIds.length, 'skipped check-in')} will wait for you.`
                    : 'Every check-in is reviewed.'
            }
            action={{ label: 'Finish review', onPress: navigation.goBack }}
        />
    );

    return (
        <Screen>
            <StackHeader
                title="Check-ins"
                subtitle={
                    <AppText
                        aria-live="polite"
                        variant="small"
                        color="onSurfaceMuted"
                        maxFontSizeMultiplier={1.4}
                    >
                        {joinDetails(
                            reviewedIds.length > 0 && `${reviewedIds.length} reviewed`,
                            queue.length > 0 && `${queue.length} to go`,
                        )}
                    </AppText>
                }
            />
            {checkIn ? (
                <CheckInReviewForm
                    key={checkIn.id}
                    checkIn={checkIn}
                    onReviewed={({ id }) => setReviewedIds([...reviewedIds, id])}
                    onSkip={() => setSkippedIds([...skippedIds, checkIn.id])}
                />
            ) : (
                <ScreenScrollView>
                    <OfflineBanner message="Replying needs a connection." />
                    <QueryContent query={query}>{renderEnd}</QueryContent>
                </ScreenScrollView>
            )}
        </Screen>
    );
};

export default CheckInQueueScreen;
