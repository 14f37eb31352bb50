import { addDays } from '@matside/domain/dates';
import { useSelector } from 'react-redux';
import { selectToday } from '../store/environment';
import { meals } from '../store/nutrition/definition';
import useRecordRange from './useRecordRange';

const SNAPSHOT_PAST_DAY_COUNT = 7;

/** Loads the meals from `from` to `to`, and those of the day before for copying, unless the snapshot holds them. */
const useMealHistory = ({ from, to }) => {
    const today = useSelector(selectToday);
    const firstDate = addDays(from, -1);
    const isSkipped = firstDate >= addDays(today, -SNAPSHOT_PAST_DAY_COUNT);
    return useRecordRange(meals, { from: firstDate, to, isSkipped });
};

export default useMealHistory;
