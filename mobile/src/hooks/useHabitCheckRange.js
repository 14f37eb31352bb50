import { addDays } from '@matside/domain/dates';
import { HABIT_HISTORY_DAY_COUNT } from '@matside/domain/habits';
import { useSelector } from 'react-redux';
import { selectToday } from '../store/environment';
import { habitChecks } from '../store/habits/definition';
import useRecordRange from './useRecordRange';

/** Loads the checks from `from` to `to` that the snapshot leaves out. A date can be checked once its count is known. */
const useHabitCheckRange = (from, to) => {
    const today = useSelector(selectToday);
    const snapshotStart = addDays(today, 1 - HABIT_HISTORY_DAY_COUNT);
    const { status, reload } = useRecordRange(habitChecks, { from, to, isSkipped: from >= snapshotStart });
    const canCheck = date => date <= today && (date >= snapshotStart || status === 'loaded');
    return { status, reload, canCheck };
};

export default useHabitCheckRange;
