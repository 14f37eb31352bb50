// Changes a coach's stored content, and the schedules of the clients who follow it.
import { assertFound } from '../errors.js';
import { listAllClientIds } from '../models/coachConnections.js';
import { lockUsers, withTransaction } from '../models/database.js';
import { listEnrollmentsInOwnedPlans } from '../models/enrollments.js';
import { planTable } from '../models/library.js';
import { renameFutureItems } from '../models/scheduledItems.js';
import { EXERCISES, PLANS, WORKOUTS } from './library.js';
import { detachEnrollment } from './planCopies.js';
import { applyPlanToEnrollment } from './planSchedules.js';

/** A client's own copy of a plan changes through its enrollment only. */
const getOwnContent = async (database, coach, table, id) => {
    const record = await table.find(database, id);
    const isOwn = record?.ownerCoachId === coach.id && !record.customizedForUserId;
    return assertFound(isOwn && record, `${table.name} record`, id);
};

const isFollowing = enrollment => !enrollment.isFormerClient && enrollment.status !== 'completed';

const listUserIds = enrollments => [...new Set(enrollments.map(enrollment => enrollment.userId))];

/**
 * Runs `edit(database, enrollments)` with the open enrollments of the coach's current clients.
 * Former clients first get copies of what they follow, so that the edit does not reach them.
 */
const withEditTransaction = (pool, coach, edit) =>
    withTransaction(pool, async database => {
        const userIds = listUserIds(await listEnrollmentsInOwnedPlans(database, coach.id));
        await lockUsers(database, [coach.id, ...userIds]);
        const enrollments = await listEnrollmentsInOwnedPlans(database, coach.id);
        for (const enrollment of enrollments.filter(({ isFormerClient }) => isFormerClient)) {
            await detachEnrollment(database, enrollment, coach.id);
        }
        return edit(database, enrollments.filter(isFollowing));
    });

/** Saving an archived record restores it. */
const prepareChanges = async (pool, coach, { table, prepare }, id, input) => {
    const storedRecord = await getOwnContent(pool, coach, table, id);
    const fields = await prepare(pool, coach, input, storedRecord);
    return { storedRecord, changes: { ...fields, id, isArchived: false } };
};

export const changeExercise = async ({ pool, realtime }, coach, id, input) => {
    const { changes } = await prepareChanges(pool, coach, EXERCISES, id, input);
    const exercise = await EXERCISES.table.update(pool, id, changes);
    realtime.markSnapshotStale(await listAllClientIds(pool, coach.id));
    return exercise;
};

export const changeWorkout = async ({ pool, clock, realtime }, coach, id, input) => {
    const { changes } = await prepareChanges(pool, coach, WORKOUTS, id, input);
    const { workout, userIds } = await withEditTransaction(pool, coach, async (database, enrollments) => {
        const changedWorkout = await WORKOUTS.table.update(database, id, changes);
        const enrollmentIds = enrollments.map(enrollment => enrollment.id);
        await renameFutureItems(database, enrollmentIds, changedWorkout, new Date(clock.now()));
        return { workout: changedWorkout, userIds: listUserIds(enrollments) };
    });
    realtime.markSnapshotStale(userIds);
    return workout;
};

export const changePlan = async ({ pool, clock, realtime }, coach, id, input) => {
    const { storedRecord, changes } = await prepareChanges(pool, coach, PLANS, id, input);
    const { plan, userIds } = await withEditTransaction(pool, coach, async (database, allEnrollments) => {
        const changedPlan = await planTable.update(database, id, changes);
        const enrollments = allEnrollments.filter(enrollment => enrollment.planId === id);
        for (const enrollment of enrollments) {
            await applyPlanToEnrollment(database, clock, enrollment, changedPlan);
        }
        return { plan: changedPlan, userIds: listUserIds(enrollments) };
    });
    const isBrowsable = storedRecord.isPublished || plan.isPublished;
    realtime.markSnapshotStale(isBrowsable ? await listAllClientIds(pool, coach.id) : userIds);
    return plan;
};

/** Whatever refers to the record keeps working. An archived plan is also unpublished. */
export const archiveContent = async ({ pool, realtime }, coach, { table }, id) => {
    const record = await getOwnContent(pool, coach, table, id);
    await table.update(pool, id, { isArchived: true, isPublished: false });
    if (record.isPublished) {
        realtime.markSnapshotStale(await listAllClientIds(pool, coach.id));
    }
};

/** Counts the clients whom an edit of the plan would affect. */
export const countPlanClients = async ({ pool }, coach, id) => {
    await getOwnContent(pool, coach, planTable, id);
    const enrollments = await listEnrollmentsInOwnedPlans(pool, coach.id);
    return listUserIds(enrollments.filter(isFollowing).filter(({ planId }) => planId === id)).length;
};
