import { toTimestamp } from '@matside/domain/timezones';
import { v4 as generateUuid } from 'uuid';
import { selectTimezone, selectToday } from '../environment';
import { getCurrentTime } from '../time';
import { queueWrite } from '../writeActions';
import { addLog } from './logActions';

/** `assignment` is the user's enrollment in `plan` that has the status `assigned`, if there is one. */
export const startPlan = (plan, startDate, assignment) =>
    queueWrite('startPlan', {
        id: assignment?.id ?? generateUuid(),
        isAssigned: Boolean(assignment),
        planId: plan.id,
        title: plan.title,
        startDate,
    });

const changePlanToday = type => enrollment => (dispatch, getState) =>
    dispatch(
        queueWrite(type, {
            id: enrollment.id,
            title: enrollment.planTitle,
            effectiveDate: selectToday(getState()),
        }),
    );

export const pausePlan = changePlanToday('pausePlan');
export const resumePlan = changePlanToday('resumePlan');
export const leavePlan = changePlanToday('leavePlan');

export const shiftPlan = (item, date) =>
    queueWrite('shiftPlan', { id: item.enrollmentId, scheduledItemId: item.id, title: item.title, date });

const identifyItem = ({ id, title, enrollmentId }) => ({ id, title, enrollmentId });

export const changeItem = (item, changes) =>
    queueWrite('updateScheduledItem', { ...identifyItem(item), ...changes });

export const skipItem = item => queueWrite('skipScheduledItem', identifyItem(item));

export const addActivity = (activity, options) =>
    queueWrite('createActivity', { id: generateUuid(), ...activity }, options);

/** Logs the activity at its scheduled time, or now if that is still ahead. */
export const completeActivity = item => (dispatch, getState) => {
    const startedAt = Math.min(toTimestamp(item, selectTimezone(getState())), dispatch(getCurrentTime()));
    return dispatch(
        addLog({
            title: item.title,
            scheduledItemId: item.id,
            startedAt: new Date(startedAt).toISOString(),
            durationSec: item.durationMinutes * 60,
        }),
    );
};

export const removeActivity = item => queueWrite('deleteActivity', identifyItem(item));
