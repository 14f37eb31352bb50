import { diffPlanItems } from '@matside/domain/rescheduling';
import { refreshEnrollmentStatuses } from '../models/enrollments.js';
import { workoutTable } from '../models/library.js';
import { deleteItems, listEnrollmentItems } from '../models/scheduledItems.js';
import { findUser } from '../models/users.js';
import { storeItems } from './schedule.js';

export const listPlanWorkouts = (database, plan) =>
    workoutTable.listByIds(database, [...new Set(plan.days.map(day => day.workoutId))]);

/** Returns what the functions of domain/rescheduling take. */
export const loadSchedule = async (database, clock, user, enrollment) => ({
    enrollment,
    items: await listEnrollmentItems(database, enrollment),
    now: clock.now(),
    timezone: user.timezone,
    time: user.preferredWorkoutTime,
});

/** Makes the future pending items follow `plan`. The transaction must hold the lock of the enrolled user. */
export const applyPlanToEnrollment = async (database, clock, enrollment, plan) => {
    if (!enrollment.startDate) {
        return;
    }
    const user = await findUser(database, enrollment.userId);
    const workouts = await listPlanWorkouts(database, plan);
    const { storedItems, removedItems } = diffPlanItems(
        await loadSchedule(database, clock, user, enrollment),
        plan.days,
        workoutId => workouts.find(workout => workout.id === workoutId).title,
    );
    await storeItems(database, user, storedItems);
    await deleteItems(
        database,
        removedItems.map(item => item.id),
    );
    await refreshEnrollmentStatuses(database, [enrollment.id]);
};
