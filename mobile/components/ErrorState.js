import { useSelector } from 'react-redux';
import { selectIsOnline } from '../src/store/environment';
import EmptyState from './EmptyState';

const OFFLINE_MESSAGE = 'We couldn’t reach Matside. Go online and try again.';

/** A request that failed. `message` shows only while online, since otherwise the connection is the cause. */
const ErrorState = ({ message = 'Check your connection, or try again in a moment.', onRetry }) => {
    const isOnline = useSelector(selectIsOnline);
    return (
        <EmptyState
            icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
            tone={isOnline ? 'warning' : 'neutral'}
            title="We couldn’t load this"
            message={isOnline ? message : OFFLINE_MESSAGE}
            action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
        />
    );
};

export default ErrorState;
