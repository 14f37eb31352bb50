import { addDays } from '@matside/domain/dates';
import { useSelector } from 'react-redux';
import { selectToday } from '../store/environment';
import { logs, scheduledItems } from '../store/training/collections';
import useRecordRange from './useRecordRange';

const SNAPSHOT_PAST_DAY_COUNT = 7;

/**
 * Loads the items and logs of the week that begins on `weekStart`, if the snapshot does not cover it.
 * Returns the `status` and `reload` of useRecordRange.
 */
const useWeekHistory = weekStart => {
    const isSkipped = weekStart >= addDays(useSelector(selectToday), -SNAPSHOT_PAST_DAY_COUNT);
    const range = { from: weekStart, to: addDays(weekStart, 6), isSkipped };
    const itemRange = useRecordRange(scheduledItems, range);
    const logRange = useRecordRange(logs, range);
    return {
        status: itemRange.status === 'loaded' ? logRange.status : itemRange.status,
        reload: () => Promise.all([itemRange.reload(), logRange.reload()]),
    };
};

export default useWeekHistory;
