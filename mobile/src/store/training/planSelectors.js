import { addDays } from '@matside/domain/dates';
import { getDayIndex, getWeekNumber } from '@matside/domain/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { selectEnrollments, selectLogs, selectPlans, selectSchedule } from './selectors';

// One missed workout needs no decision: the plan simply goes on.
const MIN_BACKLOG_LENGTH = 2;
const RECENT_END_DAY_COUNT = 7;

const isStarted = enrollment => enrollment.status === 'active' || enrollment.status === 'paused';

export const selectStartedEnrollments = createSelector([selectEnrollments], enrollments =>
    enrollments.filter(isStarted),
);

/** The plans that wait to be started. One that is already running under another enrollment is left out. */
export const selectAssignments = createSelector(
    [selectEnrollments, selectStartedEnrollments],
    (enrollments, started) =>
        enrollments.filter(
            ({ status, planId }) => status === 'assigned' && !started.some(other => other.planId === planId),
        ),
);

export const selectCompletedEnrollments = createSelector([selectEnrollments], enrollments =>
    enrollments.filter(enrollment => enrollment.status === 'completed'),
);

const countScheduledWorkouts = ({ doneDayIndexes, missedDayIndexes, pendingDayIndexes }) =>
    doneDayIndexes.length + missedDayIndexes.length + pendingDayIndexes.length;

/** Leaving a plan removes its remaining workouts, which also completes the enrollment. */
export const hasEndedEarly = (plan, enrollment) =>
    enrollment.status === 'completed' && countScheduledWorkouts(enrollment) < plan.days.length;

/** The enrollments whose last workout fell within the past week, without those that ended early. */
const selectRecentlyEndedEnrollments = createSelector(
    [selectCompletedEnrollments, selectPlans, selectSchedule, selectToday],
    (enrollments, plans, schedule, today) => {
        const from = addDays(today, -RECENT_END_DAY_COUNT);
        return enrollments.filter(
            enrollment =>
                plans.some(plan => plan.id === enrollment.planId && !hasEndedEarly(plan, enrollment)) &&
                schedule.some(item => item.enrollmentId === enrollment.id && item.date >= from),
        );
    },
);

/**
 * Returns the stored `items` that were missed, and not skipped, since the last workout that is done.
 * `missedCount` also includes the missed workouts that are too old to be stored.
 */
const getBacklog = (enrollment, schedule) => {
    const lastDoneDayIndex = Math.max(-1, ...enrollment.doneDayIndexes);
    const laterItems = schedule.filter(
        item => item.enrollmentId === enrollment.id && item.dayIndex > lastDoneDayIndex,
    );
    const items = laterItems.filter(item => item.status === 'missed' && !item.isSkipped);
    const unstoredDayIndexes = enrollment.missedDayIndexes.filter(
        dayIndex => dayIndex > lastDoneDayIndex && !laterItems.some(item => item.dayIndex === dayIndex),
    );
    return { enrollment, items, missedCount: items.length + unstoredDayIndexes.length };
};

/** A plan that the user recently followed to its end, as opposed to one that ran out without them. */
export const selectRecentlyFinishedEnrollment = state =>
    selectRecentlyEndedEnrollments(state).find(
        enrollment =>
            enrollment.doneDayIndexes.length > 0 &&
            getBacklog(enrollment, selectSchedule(state)).missedCount < MIN_BACKLOG_LENGTH,
    );

/** The backlog of each plan that has fallen behind. A new plan supersedes one that ran out. */
export const selectBacklogs = createSelector(
    [selectStartedEnrollments, selectRecentlyEndedEnrollments, selectSchedule],
    (started, recentlyEnded, schedule) =>
        (started.length > 0 ? started.filter(({ status }) => status === 'active') : recentlyEnded)
            .map(enrollment => getBacklog(enrollment, schedule))
            .filter(({ items, missedCount }) => items.length > 0 && missedCount >= MIN_BACKLOG_LENGTH),
);

/** The user's running or assigned enrollment in a plan. */
export const selectOpenEnrollment = (state, planId) =>
    [...selectStartedEnrollments(state), ...selectAssignments(state)].find(
        enrollment => enrollment.planId === planId,
    );

/** The earliest pending workout, of one enrollment if `enrollmentId` is given. */
export const selectNextWorkoutItem = (state, { from = '', enrollmentId }) =>
    selectSchedule(state).find(
        item =>
            item.kind === 'workout' &&
            item.status === 'pending' &&
            item.date >= from &&
            (!enrollmentId || item.enrollmentId === enrollmentId),
    );

export const selectLogOfItem = (state, itemId) =>
    selectLogs(state).find(log => log.scheduledItemId === itemId);

/** The items of a date, and the logs of that date that belong to none of them. */
export const selectAgenda = createSelector(
    [selectSchedule, selectLogs, (_state, date) => date],
    (schedule, logs, date) => {
        const items = schedule.filter(item => item.date === date);
        return {
            items,
            otherLogs: logs.filter(
                log => log.date === date && !items.some(item => item.id === log.scheduledItemId),
            ),
            openItemsOfPreviousDay: schedule.filter(
                item => item.date === addDays(date, -1) && item.status === 'pending',
            ),
        };
    },
);

// Of the statuses that a date has, the last of these is shown.
const STATUS_PRECEDENCE = ['missed', 'done', 'pending'];

/** `pending`, `done` or `missed` for each date that has an item or a log. */
export const selectStatusesByDate = createSelector([selectSchedule, selectLogs], (schedule, logs) => {
    const statusesByDate = Object.fromEntries(logs.map(log => [log.date, 'done']));
    for (const { date, status } of schedule) {
        if (STATUS_PRECEDENCE.indexOf(status) > STATUS_PRECEDENCE.indexOf(statusesByDate[date])) {
            statusesByDate[date] = status;
        }
    }
    return statusesByDate;
});

/** The week of the first pending workout that is not overdue, or else the plan's last week. */
export const selectCurrentWeek = (state, plan, { id, pendingDayIndexes }) => {
    const missedDayIndexes = selectSchedule(state)
        .filter(item => item.enrollmentId === id && item.status === 'missed')
        .map(item => item.dayIndex);
    const openDayIndexes = pendingDayIndexes.filter(dayIndex => !missedDayIndexes.includes(dayIndex));
    return Math.min(plan.weeks, getWeekNumber(Math.min(...openDayIndexes)));
};

/** The counts of workouts, and the fraction of each week's workouts that is done. */
export const getPlanProgress = (plan, enrollment) => {
    const { doneDayIndexes } = enrollment;
    const countInWeek = (dayIndexes, week) =>
        dayIndexes.filter(dayIndex => getWeekNumber(dayIndex) === week).length;
    const planDayIndexes = plan.days.map(getDayIndex);
    return {
        doneCount: doneDayIndexes.length,
        workoutCount: hasEndedEarly(plan, enrollment) ? plan.days.length : countScheduledWorkouts(enrollment),
        weekFractions: Array.from(
            { length: plan.weeks },
            (_, index) =>
                countInWeek(doneDayIndexes, index + 1) / Math.max(1, countInWeek(planDayIndexes, index + 1)),
        ),
    };
};
