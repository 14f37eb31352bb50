import { countDaysBetween } from './dates.js';
import { checkMeasurementValue } from './measurements.js';
import {
    checkIntegerRange,
    checkMaxLength,
    checkPastDate,
    checkRequiredText,
    collectErrors,
    isAbsent,
} from './validation.js';

export const COMPLIANCE_DAY_COUNT = 28;
export const LOW_COMPLIANCE_PERCENT = 70;
export const VERY_LOW_COMPLIANCE_PERCENT = 50;
export const RATING_RANGE = { min: 1, max: 5 };

const INACTIVE_DAY_COUNT = 5;
const PLAN_ENDING_DAY_COUNT = 7;
const CHECK_IN_INTERVAL_DAY_COUNT = 7;

/** Null when no scheduled item is done or missed. */
export const getCompliancePercent = ({ doneCount, missedCount }) =>
    doneCount + missedCount > 0 ? Math.round((100 * doneCount) / (doneCount + missedCount)) : null;

/** The date on which the client runs out of workouts, or null while a plan is paused or yet to be started. */
export const getPlanEndDate = openPlans =>
    openPlans.length > 0 && openPlans.every(plan => plan.status === 'active')
        ? openPlans.map(plan => plan.endDate).reduce((latest, date) => (date > latest ? date : latest))
        : null;

/**
 * Returns why a client needs attention, most urgent first.
 * @param {object} client
 * @param {number | null} client.compliancePercent
 * @param {number} client.inactiveDayCount Whole days since the last activity or the connection, if later.
 * @param {{ status: string, endDate: string }[]} client.openPlans
 * @param {number} client.unreviewedCheckInCount
 * @param {string} client.today In the client's time zone.
 */
export const listAttentionReasons = client => {
    const { compliancePercent, inactiveDayCount, openPlans, unreviewedCheckInCount, today } = client;
    const endDate = getPlanEndDate(openPlans);
    return [
        compliancePercent !== null && compliancePercent < LOW_COMPLIANCE_PERCENT && 'lowCompliance',
        inactiveDayCount >= INACTIVE_DAY_COUNT && 'inactive',
        openPlans.length === 0 && 'noPlan',
        endDate !== null && countDaysBetween(today, endDate) <= PLAN_ENDING_DAY_COUNT && 'planEnding',
        unreviewedCheckInCount > 0 && 'checkIn',
    ].filter(Boolean);
};

/** `lastDate` is the date of the latest check-in with the current coach, if there is one. */
export const isCheckInDue = (lastDate, today) =>
    !lastDate || countDaysBetween(lastDate, today) >= CHECK_IN_INTERVAL_DAY_COUNT;

const checkRating = (rating, emptyMessage) =>
    isAbsent(rating) ? emptyMessage : checkIntegerRange(rating, RATING_RANGE);

export const validateCheckIn = ({ date, weightKg, energy, adherence, note }, { today, units }) =>
    collectErrors({
        date: checkPastDate(date, today),
        weightKg: !isAbsent(weightKg) && checkMeasurementValue(weightKg, 'weight', units),
        energy: checkRating(energy, 'Choose how your energy was'),
        adherence: checkRating(adherence, 'Choose how closely you followed your plan'),
        note: checkMaxLength(note, 2000),
    });

export const validateCheckInReply = ({ text }) => collectErrors({ text: checkMaxLength(text, 2000) });

export const validateLogComment = ({ text }) =>
    collectErrors({ text: checkRequiredText(text, 1000, 'Write a comment first') });

export const validateClientNote = ({ text }) => collectErrors({ text: checkMaxLength(text, 5000) });
