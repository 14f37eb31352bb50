import { useSelector } from 'react-redux';
import { useAllThreadsQuery } from '../store/chat/queries';
import { selectMayLackUnreadThreads } from '../store/chat/selectors';

/** Loads all threads when more may be unread than the snapshot holds, so that the unread count is complete. */
const useUnreadThreadSync = () => {
    useAllThreadsQuery(undefined, { skip: !useSelector(selectMayLackUnreadThreads) });
};

export default useUnreadThreadSync;
