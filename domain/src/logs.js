import { formatNumber } from './numbers.js';
import {
    checkIntegerRange,
    checkMaxLength,
    checkOptionalIntegerRange,
    checkPastTimestamp,
    checkQuantityRange,
    collectErrors,
    isAbsent,
    validateEach,
} from './validation.js';

export const LOAD_RANGE_KG = { min: 0, max: 1000 };
export const REPS_RANGE = { min: 0, max: 1000 };
export const SET_SECONDS_RANGE = { min: 0, max: 7200 };
export const DURATION_SECONDS_RANGE = { min: 0, max: 86_400 };
export const EFFORT_RANGE = { min: 1, max: 10 };
export const MAX_SET_COUNT = 1000;
export const MAX_NOTE_LENGTH = 2000;

const TARGET_TOLERANCE_KG = 0.05;

export const checkLoad = (weightKg, units) =>
    isAbsent(weightKg) ? null : checkQuantityRange(weightKg, LOAD_RANGE_KG, 'mass', units);

export const validateSet = ({ reps, weightKg, seconds }, units) =>
    collectErrors({
        reps: checkOptionalIntegerRange(reps, REPS_RANGE, 'reps'),
        weightKg: checkLoad(weightKg, units),
        seconds: checkOptionalIntegerRange(seconds, SET_SECONDS_RANGE, 'seconds'),
    });

/** Whether a logged set reached every value of its `target`. A weight typed in rounded pounds counts. */
export const isTargetMet = ({ reps, seconds, weightKg, target }) =>
    (reps ?? 0) >= (target.reps ?? 0) &&
    (seconds ?? 0) >= (target.seconds ?? 0) &&
    (weightKg ?? 0) >= (target.weightKg ?? 0) - TARGET_TOLERANCE_KG;

const getEndTime = log => new Date(log.startedAt).getTime() + log.durationSec * 1000;

const isOverlap = (log, otherLog) =>
    new Date(log.startedAt) < getEndTime(otherLog) && new Date(otherLog.startedAt) < getEndTime(log);

/** Leaves out each device log that overlaps a manual one: the two record the same workout. */
export const listDistinctLogs = logs =>
    logs.filter(
        log =>
            log.source !== 'device' ||
            !logs.some(other => other.source === 'manual' && isOverlap(log, other)),
    );

export const validateLog = (log, { now, units }) =>
    collectErrors({
        title: checkMaxLength(log.title, 80),
        startedAt: checkPastTimestamp(log.startedAt, now),
        durationSec: checkIntegerRange(log.durationSec, DURATION_SECONDS_RANGE, 'seconds'),
        effort: checkOptionalIntegerRange(log.effort, EFFORT_RANGE),
        note: checkMaxLength(log.note, MAX_NOTE_LENGTH),
        sets:
            log.sets.length > MAX_SET_COUNT && `A workout can have up to ${formatNumber(MAX_SET_COUNT)} sets`,
        ...validateEach('sets', log.sets, set => validateSet(set, units)),
    });
