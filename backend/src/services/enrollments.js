import {
    buildPlanItems,
    checkScheduleDate,
    pauseItems,
    resumeItems,
    shiftRemainingItems,
} from '@matside/domain/schedule';
import { assertFound, assertValid, createConflictError } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { enrollmentTable, listOpenEnrollments, refreshEnrollmentStatuses } from '../models/enrollments.js';
import { planTable } from '../models/library.js';
import { deletePendingItems, listEnrollmentItems } from '../models/scheduledItems.js';
import { getAccessibleRecord, getSubject } from './access.js';
import { getVisibleLibraryRecord } from './library.js';
import { notifyOfAssignments } from './planAssignments.js';
import { listPlanWorkouts } from './planSchedules.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';
import { storeItems } from './schedule.js';

/** Enrolls the caller, or assigns the plan to a client. A client who has the plan open keeps that enrollment. */
export const enrollInPlan = async (context, caller, { id, planId, userId }) => {
    const user = await getSubject(context.pool, caller, userId);
    const plan = await getVisibleLibraryRecord(context.pool, caller, planTable, planId);
    const assignedBy = user.id === caller.id ? null : caller.id;
    const enrollment = await withUserTransaction(context.pool, user.id, async database => {
        const [openEnrollment] = await listOpenEnrollments(database, user.id, planId);
        if (assignedBy && openEnrollment) {
            return openEnrollment;
        }
        const { record, isNew } = await insertOnce(database, enrollmentTable, {
            id,
            userId: user.id,
            planId,
            assignedBy,
        });
        if (isNew && assignedBy) {
            await notifyOfAssignments(database, plan, [record]);
        }
        return record;
    });
    notifyParticipants(context, caller, user);
    return enrollment;
};

/** Runs `change(database, user, enrollment)` in the transaction of the enrolled user; returns the enrollment. */
const withEnrollment = async (context, caller, id, dateInput, change) => {
    const { userId } = await getAccessibleRecord(context.pool, caller, enrollmentTable, id);
    const user = await getSubject(context.pool, caller, userId);
    for (const [field, date] of Object.entries(dateInput)) {
        assertValid({ [field]: checkScheduleDate(date, getToday(context, user)) }, dateInput);
    }
    const enrollment = await withUserTransaction(context.pool, userId, async database => {
        await change(database, user, await getAccessibleRecord(database, caller, enrollmentTable, id));
        return enrollmentTable.find(database, id);
    });
    notifyParticipants(context, caller, user);
    return enrollment;
};

const removeOtherAssignments = async (database, enrollment) => {
    const openEnrollments = await listOpenEnrollments(database, enrollment.userId, enrollment.planId);
    for (const other of openEnrollments.filter(({ id }) => id !== enrollment.id)) {
        if (other.status !== 'assigned') {
            const detail = `Enrollment ${other.id} in plan ${other.planId} has status=${other.status}`;
            throw createConflictError('plan_already_started', detail, 'You’re already following this plan.');
        }
        await enrollmentTable.remove(database, other);
    }
};

const buildEnrollmentItems = async (database, user, enrollment, plan) => {
    const workouts = await listPlanWorkouts(database, plan);
    return buildPlanItems({
        enrollmentId: enrollment.id,
        days: plan.days,
        startDate: enrollment.startDate,
        time: user.preferredWorkoutTime,
        getWorkoutTitle: workoutId => workouts.find(workout => workout.id === workoutId).title,
    });
};

export const startPlan = (context, caller, id, { startDate }) =>
    withEnrollment(context, caller, id, { startDate }, async (database, user, enrollment) => {
        if (enrollment.status === 'assigned') {
            await removeOtherAssignments(database, enrollment);
            const started = await enrollmentTable.update(database, enrollment, {
                status: 'active',
                startDate,
            });
            const plan = await planTable.find(database, enrollment.planId);
            await storeItems(database, user, await buildEnrollmentItems(database, user, started, plan));
        }
    });

// A completed enrollment can be paused, because the job may have completed it before the pause synced.
export const pausePlan = (context, caller, id, { effectiveDate }) =>
    withEnrollment(context, caller, id, { effectiveDate }, async (database, user, enrollment) => {
        if (enrollment.startDate && !enrollment.pausedOn) {
            await enrollmentTable.update(database, enrollment, { pausedOn: effectiveDate });
            await storeItems(
                database,
                user,
                pauseItems(await listEnrollmentItems(database, enrollment), effectiveDate),
            );
        }
    });

export const resumePlan = (context, caller, id, { effectiveDate }) =>
    withEnrollment(context, caller, id, { effectiveDate }, async (database, user, enrollment) => {
        if (enrollment.pausedOn) {
            await enrollmentTable.update(database, enrollment, { pausedOn: null });
            const items = await listEnrollmentItems(database, enrollment);
            await storeItems(database, user, resumeItems(items, enrollment.pausedOn, effectiveDate));
        }
    });

export const shiftPlan = (context, caller, id, { scheduledItemId, date }) =>
    withEnrollment(context, caller, id, { date }, async (database, user, enrollment) => {
        const items = await listEnrollmentItems(database, enrollment);
        const anchorItem = assertFound(
            items.find(item => item.id === scheduledItemId),
            'Scheduled item',
            scheduledItemId,
        );
        await storeItems(database, user, shiftRemainingItems(items, anchorItem, date));
    });

/** Removes the pending items. An enrollment with past items stays, as completed. */
export const leavePlan = async (context, caller, id) => {
    if (!(await enrollmentTable.find(context.pool, id))) {
        return;
    }
    await withEnrollment(context, caller, id, {}, async (database, _user, enrollment) => {
        await deletePendingItems(database, id);
        await refreshEnrollmentStatuses(database, [id]);
        if (enrollment.doneDayIndexes.length + enrollment.missedDayIndexes.length === 0) {
            await enrollmentTable.remove(database, enrollment);
        }
    });
};
