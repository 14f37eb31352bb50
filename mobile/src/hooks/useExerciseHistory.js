import { mergePerformances } from '@matside/domain/exerciseHistory';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListRecentPerformancesQuery } from '../store/library/endpoints';
import { selectLastPerformance, selectLogs } from '../store/training/selectors';
import { selectWrites } from '../store/writeQueue';

/**
 * Returns the user's `performances` of an exercise, newest first: the server's last answer, brought up
 * to date with the logs and the queued deletions on this phone. `query` is the state of the request.
 */
const useExerciseHistory = exerciseId => {
    const query = useListRecentPerformancesQuery(exerciseId);
    const fetchedPerformances = query.currentData?.items;
    const lastPerformance = useSelector(state => selectLastPerformance(state, exerciseId));
    const logs = useSelector(selectLogs);
    const writes = useSelector(selectWrites);

    const performances = useMemo(() => {
        const deletedLogIds = writes
            .filter(write => write.type === 'deleteLog')
            .map(write => write.payload.id);
        const knownPerformances = [...(fetchedPerformances ?? []), lastPerformance].filter(
            performance => performance && !deletedLogIds.includes(performance.logId),
        );
        return mergePerformances(exerciseId, knownPerformances, logs);
    }, [exerciseId, fetchedPerformances, lastPerformance, logs, writes]);

    return { performances, query };
};

export default useExerciseHistory;
