import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders `children(data)` for an RTK Query result. The last result stays while offline,
 * but not once the server refuses the request, as when access has ended.
 */
const QueryContent = ({ query, skeleton = <Skeleton />, children }) => {
    const { currentData, error, isFetching, refetch } = query;
    if (currentData !== undefined && (!error || error.isRetryable)) {
        return children(currentData);
    }
    return error && !isFetching ? <ErrorState message={error.message} onRetry={refetch} /> : skeleton;
};

export default QueryContent;
