import { addDays } from '@matside/domain/dates';
import { useSelector } from 'react-redux';
import { logs, scheduledItems } from '../store/training/collections';
import { selectLogOfItem } from '../store/training/planSelectors';
import { selectSchedule } from '../store/training/selectors';
import useRecordRange from './useRecordRange';

// A workout can be done some days before or after its date.
const LOG_MARGIN_DAY_COUNT = 7;

const selectLastDateWithoutLog = (state, enrollmentId) =>
    selectSchedule(state)
        .filter(
            item =>
                item.enrollmentId === enrollmentId &&
                item.status === 'done' &&
                !selectLogOfItem(state, item.id),
        )
        .at(-1)?.date;

/** Loads the items of a started `enrollment` that the snapshot leaves out, and then their logs. */
const usePlanHistory = enrollment => {
    const lastDate = useSelector(state => enrollment && selectLastDateWithoutLog(state, enrollment.id));
    useRecordRange(scheduledItems, { from: enrollment?.startDate, isSkipped: !enrollment });
    useRecordRange(
        logs,
        lastDate
            ? {
                  from: addDays(enrollment.startDate, -LOG_MARGIN_DAY_COUNT),
                  to: addDays(lastDate, LOG_MARGIN_DAY_COUNT),
              }
            : { isSkipped: true },
    );
};

export default usePlanHistory;
