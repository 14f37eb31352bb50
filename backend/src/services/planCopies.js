// Gives one enrollment a plan of its own. The enrollment keeps its id, its start date and its items.
import { randomUUID } from 'node:crypto';
import { listLockedDayIndexes } from '@matside/domain/rescheduling';
import { createConflictError } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { enrollmentTable } from '../models/enrollments.js';
import { planTable, workoutTable } from '../models/library.js';
import { listEnrollmentItems, replaceItemWorkout } from '../models/scheduledItems.js';
import { getAccessibleRecord, getSubject } from './access.js';
import { PLANS } from './library.js';
import { applyPlanToEnrollment, listPlanWorkouts, loadSchedule } from './planSchedules.js';
import { notifyParticipants } from './records.js';

/** Stores `changes` in the enrolled user's copy of `plan`, which it creates on first use. */
const changePlanCopy = async (database, enrollment, plan, changes) => {
    if (plan.customizedForUserId === enrollment.userId) {
        return planTable.update(database, plan.id, changes);
    }
    const copy = await planTable.insert(database, {
        ...plan,
        ...changes,
        id: randomUUID(),
        customizedForUserId: enrollment.userId,
        sourcePlanId: plan.id,
        isPublished: false,
        isBuiltIn: false,
        isArchived: false,
    });
    await enrollmentTable.update(database, enrollment, { planId: copy.id });
    return copy;
};

/**
 * Moves an enrollment to a copy of its plan that `ownerCoachId` owns, and to ownerless copies of the
 * workouts of `formerCoachId`.
 */
export const detachEnrollment = async (database, enrollment, formerCoachId, ownerCoachId = null) => {
    const plan = await planTable.find(database, enrollment.planId);
    const items = await listEnrollmentItems(database, enrollment);
    const workoutIds = [...plan.days.map(day => day.workoutId), ...items.map(item => item.refId)];
    const workouts = await workoutTable.listByIds(database, workoutIds);

    const copyIdsByWorkoutId = {};
    for (const workout of workouts.filter(candidate => candidate.ownerCoachId === formerCoachId)) {
        const copy = await workoutTable.insert(database, {
            ...workout,
            id: randomUUID(),
            ownerCoachId: null,
        });
        await replaceItemWorkout(database, enrollment.id, workout.id, copy.id);
        copyIdsByWorkoutId[workout.id] = copy.id;
    }
    const days = plan.days.map(day => ({
        ...day,
        workoutId: copyIdsByWorkoutId[day.workoutId] ?? day.workoutId,
    }));
    await changePlanCopy(database, enrollment, plan, { days, ownerCoachId });
};

const describePlan = async (database, clock, client, enrollment) => {
    const plan = await planTable.find(database, enrollment.planId);
    const workouts = await listPlanWorkouts(database, plan);
    const schedule = enrollment.startDate && (await loadSchedule(database, clock, client, enrollment));
    return {
        plan,
        workouts: workouts.map(({ id, title, estMinutes }) => ({ id, title, estMinutes })),
        lockedDayIndexes: schedule ? listLockedDayIndexes(schedule) : [],
    };
};

export const describeEnrollmentPlan = async ({ pool, clock }, coach, id) => {
    const enrollment = await getAccessibleRecord(pool, coach, enrollmentTable, id);
    return describePlan(pool, clock, await getSubject(pool, coach, enrollment.userId), enrollment);
};

const assertOpen = ({ id, status }) => {
    if (status === 'completed') {
        const detail = `Enrollment ${id} has status=${status}`;
        throw createConflictError('plan_completed', detail, 'This plan has ended. Assign a new one instead.');
    }
};

/** Changes the plan for this enrollment only. */
export const customizePlan = async (context, coach, id, { title, weeks, days }) => {
    const { userId } = await getAccessibleRecord(context.pool, coach, enrollmentTable, id);
    const client = await getSubject(context.pool, coach, userId);
    const description = await withUserTransaction(context.pool, userId, async database => {
        const enrollment = await getAccessibleRecord(database, coach, enrollmentTable, id);
        assertOpen(enrollment);
        const plan = await planTable.find(database, enrollment.planId);
        const fields = await PLANS.prepare(database, coach, { title, weeks, days }, plan);

        const copy = await changePlanCopy(database, enrollment, plan, { ...fields, ownerCoachId: coach.id });
        const movedEnrollment = { ...enrollment, planId: copy.id };
        await applyPlanToEnrollment(database, context.clock, movedEnrollment, copy);
        if (plan.ownerCoachId && plan.ownerCoachId !== coach.id) {
            await detachEnrollment(database, movedEnrollment, plan.ownerCoachId, coach.id);
        }
        return describePlan(database, context.clock, client, movedEnrollment);
    });
    notifyParticipants(context, coach, client);
    return description;
};
