import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAllThreadsQuery } from '../store/chat/queries';
import { selectHasMoreThreads } from '../store/chat/selectors';

/** Loads the threads that the snapshot leaves out, if any, into `selectThreads`. Returns the query. */
const useOlderThreads = () => {
    const isFocused = useIsFocused();
    const hasMoreThreads = useSelector(selectHasMoreThreads);
    return useAllThreadsQuery(undefined, { skip: !isFocused || !hasMoreThreads });
};

export default useOlderThreads;
