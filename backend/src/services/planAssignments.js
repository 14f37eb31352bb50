import { createConflictError } from '../errors.js';
import { lockUsers, withTransaction } from '../models/database.js';
import { insertAssignments } from '../models/enrollments.js';
import { planTable } from '../models/library.js';
import { getClientConnections } from './access.js';
import { getVisibleLibraryRecord } from './library.js';
import { createNotifications } from './notifications.js';

export const notifyOfAssignments = (database, plan, enrollments) =>
    createNotifications(
        database,
        enrollments.map(({ id, userId }) => ({
            userId,
            kind: 'planAssigned',
            subjectId: plan.id,
            subjectTitle: plan.title,
            enrollmentId: id,
        })),
    );

/** Assigns a plan to all of `clientIds` or to none. A client who has it open is skipped, so a retry is safe. */
export const assignPlanToClients = async ({ pool, realtime }, coach, { planId, clientIds }) => {
    const plan = await getVisibleLibraryRecord(pool, coach, planTable, planId);
    if (plan.isArchived) {
        const detail = `planId=${planId} is archived`;
        throw createConflictError('plan_archived', detail, 'This plan is archived. Choose another one.');
    }
    const enrollments = await withTransaction(pool, async database => {
        await getClientConnections(database, coach, clientIds);
        await lockUsers(database, clientIds);
        const newEnrollments = await insertAssignments(database, { planId, coachId: coach.id, clientIds });
        await notifyOfAssignments(database, plan, newEnrollments);
        return newEnrollments;
    });
    const assignedClientIds = enrollments.map(enrollment => enrollment.userId);
    realtime.markSnapshotStale(assignedClientIds);
    return { assignedClientIds, skippedClientIds: clientIds.filter(id => !assignedClientIds.includes(id)) };
};
