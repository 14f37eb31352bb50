import { v4 as generateUuid } from 'uuid';
import { selectToday } from '../environment';
import { queueWrite } from '../writeActions';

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

export const removeActivity = item => queueWrite('deleteActivity', identifyItem(item));
