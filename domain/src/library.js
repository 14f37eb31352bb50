import { checkLoad, REPS_RANGE, SET_SECONDS_RANGE } from './logs.js';
import { getDayIndex } from './schedule.js';
import {
    checkIntegerRange,
    checkMaxLength,
    checkOptionalIntegerRange,
    checkRequiredText,
    collectErrors,
    validateEach,
} from './validation.js';

export const EXERCISE_CATEGORIES = ['strength', 'cardio', 'core'];
export const EQUIPMENT_TYPES = ['dumbbells', 'kettlebell', 'band', 'chair'];
export const PLAN_GOALS = ['general', 'strength', 'conditioning', 'core'];
export const PLAN_LEVELS = ['beginner', 'intermediate', 'advanced'];

export const MAX_TITLE_LENGTH = 80;
export const MAX_BLOCK_COUNT = 50;
export const BLOCK_SETS_RANGE = { min: 1, max: 20 };
export const BLOCK_ROUNDS_RANGE = { min: 1, max: 60 };
export const BLOCK_REPS_RANGE = { ...REPS_RANGE, min: 1 };
export const BLOCK_SECONDS_RANGE = { ...SET_SECONDS_RANGE, min: 1 };
export const REST_SECONDS_RANGE = { min: 0, max: 600 };
export const PLAN_WEEKS_RANGE = { min: 1, max: 52 };
const PLAN_DAY_RANGE = { min: 1, max: 7 };

export const validateExercise = ({ name, instructions, formCue }) =>
    collectErrors({
        name: checkRequiredText(name, MAX_TITLE_LENGTH, 'Enter a name'),
        instructions: checkMaxLength(instructions, 4000),
        formCue: checkMaxLength(formCue, 200),
    });

export const validateBlock = (block, units) =>
    collectErrors({
        sets: block.format !== 'emom' && checkIntegerRange(block.sets, BLOCK_SETS_RANGE),
        rounds: block.format === 'emom' && checkIntegerRange(block.rounds, BLOCK_ROUNDS_RANGE),
        reps: (block.format === 'sets' ? checkIntegerRange : checkOptionalIntegerRange)(
            block.reps,
            BLOCK_REPS_RANGE,
        ),
        seconds: block.format === 'timed' && checkIntegerRange(block.seconds, BLOCK_SECONDS_RANGE),
        restSeconds: checkOptionalIntegerRange(block.restSeconds, REST_SECONDS_RANGE),
        weightKg: checkLoad(block.weightKg, units),
        notes: checkMaxLength(block.notes, 500),
    });

export const validateWorkout = ({ title, blocks }, units) =>
    collectErrors({
        title: checkRequiredText(title, MAX_TITLE_LENGTH, 'Enter a title'),
        blocks:
            (blocks.length === 0 || blocks.length > MAX_BLOCK_COUNT) && `Add 1 to ${MAX_BLOCK_COUNT} blocks`,
        ...validateEach('blocks', blocks, block => validateBlock(block, units)),
    });

const checkPlanDays = days => {
    if (days.length === 0) {
        return 'Add at least one workout';
    }
    return new Set(days.map(getDayIndex)).size < days.length ? 'A day can have one workout only' : null;
};

export const validatePlan = ({ title, description, weeks, days }) =>
    collectErrors({
        title: checkRequiredText(title, MAX_TITLE_LENGTH, 'Enter a title'),
        description: checkMaxLength(description, 1000),
        weeks: checkIntegerRange(weeks, PLAN_WEEKS_RANGE, 'weeks'),
        days: checkPlanDays(days),
        ...validateEach('days', days, ({ week, day }) => ({
            week: checkIntegerRange(week, { min: 1, max: weeks }),
            day: checkIntegerRange(day, PLAN_DAY_RANGE),
        })),
    });
