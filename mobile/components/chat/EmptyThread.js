import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { getFirstName } from '../../src/utils/clientFormat';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ScreenScrollView from '../ScreenScrollView';
import ThreadSkeleton from './ThreadSkeleton';

const renderState = (history, partnerName) => {
    if (history.hasFailed) {
        return <ErrorState onRetry={history.refetch} />;
    }
    return history.isIncomplete ? (
        <ThreadSkeleton />
    ) : (
        <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message={`Say hello to ${getFirstName(partnerName)}. Only the two of you can read this conversation.`}
        />
    );
};

/** The body of a thread with no message on this phone. `history` is from useThreadHistory. */
const EmptyThread = ({ history, partnerName }) => (
    <ScreenScrollView contentStyle={styles.content}>{renderState(history, partnerName)}</ScreenScrollView>
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.lg },
});

export default EmptyThread;
