import { useSelector } from 'react-redux';
import { useAllThreadsQuery } from '../store/chat/queries';
import { selectHasMoreThreads } from '../store/chat/selectors';
import useIdleFocus from './useIdleFocus';

/** Loads the threads that the snapshot leaves out, if any, into `selectThreads`. Returns the query. */
const useOlderThreads = () => {
    const isFocused = useIdleFocus();
    const hasMoreThreads = useSelector(selectHasMoreThreads);
    return useAllThreadsQuery(undefined, { skip: !isFocused || !hasMoreThreads });
};

export default useOlderThreads;
