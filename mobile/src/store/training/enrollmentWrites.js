import { buildPlanItems, pauseItems, resumeItems, shiftRemainingItems } from '@matside/domain/schedule';
import {
    createEnrollment,
    deleteEnrollment,
    pauseEnrollment,
    resumeEnrollment,
    shiftEnrollment,
    startEnrollment,
} from '../../api/enrollments';
import { enrollments, plans, scheduledItems, workouts } from './collections';
import { refreshEnrollmentStatus, setItems } from './itemChanges';

const listItems = (records, enrollmentId) =>
    scheduledItems.list(records).filter(item => item.enrollmentId === enrollmentId);

const applyStart = (records, { id, planId, startDate }, write) => {
    const plan = plans.find(records, planId);
    const storedEnrollment = enrollments.find(records, id);
    if (!plan || storedEnrollment?.startDate) {
        return;
    }
    const items = buildPlanItems({
        enrollmentId: id,
        days: plan.days,
        startDate,
        time: records.user.preferredWorkoutTime,
        getWorkoutTitle: workoutId => workouts.find(records, workoutId)?.title,
    });
    scheduledItems.setMany(
        records,
        items.map(item => ({ ...item, reminderMinutes: records.user.reminderMinutes })),
    );
    enrollments.set(records, {
        id,
        planId,
        planTitle: plan.title,
        assignedBy: storedEnrollment?.assignedBy ?? null,
        createdAt: new Date(write.createdAt).toISOString(),
        status: 'active',
        startDate,
        pausedOn: null,
        doneDayIndexes: [],
        missedDayIndexes: [],
        pendingDayIndexes: items.map(item => item.dayIndex),
    });
};

export const enrollmentWriteTypes = {
    startPlan: {
        isCreate: true,
        send: async ({ id, planId, startDate, isAssigned }) => {
            if (!isAssigned) {
                await createEnrollment({ id, planId });
            }
            await startEnrollment({ id, startDate });
        },
        apply: applyStart,
        describe: ({ title }) => `Start ${title}`,
    },
    pausePlan: {
        send: pauseEnrollment,
        apply: (records, { id, effectiveDate }) => {
            const enrollment = enrollments.find(records, id);
            if (enrollment && !enrollment.pausedOn) {
                enrollment.pausedOn = effectiveDate;
                setItems(records, pauseItems(listItems(records, id), effectiveDate));
                refreshEnrollmentStatus(enrollment);
            }
        },
        describe: ({ title }) => `Pause ${title}`,
    },
    resumePlan: {
        send: resumeEnrollment,
        apply: (records, { id, effectiveDate }) => {
            const enrollment = enrollments.find(records, id);
            if (enrollment?.pausedOn) {
                setItems(records, resumeItems(listItems(records, id), enrollment.pausedOn, effectiveDate));
                enrollment.pausedOn = null;
                refreshEnrollmentStatus(enrollment);
            }
        },
        describe: ({ title }) => `Resume ${title}`,
    },
    shiftPlan: {
        send: shiftEnrollment,
        apply: (records, { id, scheduledItemId, date }) => {
            const anchorItem = scheduledItems.find(records, scheduledItemId);
            if (anchorItem) {
                setItems(records, shiftRemainingItems(listItems(records, id), anchorItem, date));
            }
        },
        getDependencyIds: ({ scheduledItemId }) => [scheduledItemId],
        describe: ({ title }) => `Shift your plan from ${title}`,
    },
    leavePlan: {
        send: deleteEnrollment,
        apply: (records, { id }) => {
            scheduledItems.removeWhere(
                records,
                item => item.enrollmentId === id && item.status === 'pending',
            );
            const enrollment = enrollments.find(records, id);
            if (enrollment?.doneDayIndexes.length || enrollment?.missedDayIndexes.length) {
                enrollments.update(records, id, { status: 'completed', pendingDayIndexes: [] });
            } else {
                enrollments.remove(records, id);
            }
        },
        describe: ({ title }) => `Leave ${title}`,
    },
};
