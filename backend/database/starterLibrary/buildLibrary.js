import { createHash } from 'node:crypto';
import { estimateMinutes } from '@matside/domain/workouts';

const ID_NAMESPACE = Buffer.from('6f1d2c0e8b7a4c53a1e49d3f5b20c7aa', 'hex');
const BUILT_IN_FIELDS = { isBuiltIn: true, isArchived: false };

/** Returns the version 5 UUID of `name`. Logs and enrollments store these ids, so a key must never change. */
const deriveId = name => {
    const bytes = createHash('sha1').update(ID_NAMESPACE).update(name).digest().subarray(0, 16);
    bytes[6] = (bytes[6] & 0x0f) | 0x50;
    bytes[8] = (bytes[8] & 0x3f) | 0x80;
    return bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};

export const getBuiltInExerciseId = key => deriveId(`exercise/${key}`);

const resolveExerciseKey = (exercisesByKey, key, referrerKey) => {
    if (!exercisesByKey[key]) {
        throw new Error(`Unknown exercise "${key}" in "${referrerKey}"`);
    }
    return getBuiltInExerciseId(key);
};

const buildExercise = (exercisesByKey, key) => {
    const { steps, easier, harder, ...fields } = exercisesByKey[key];
    return {
        id: getBuiltInExerciseId(key),
        demonstrationKey: key,
        equipment: [],
        isTimed: false,
        ...fields,
        instructions: steps.join('\n'),
        easierExerciseId: easier ? resolveExerciseKey(exercisesByKey, easier, key) : null,
        harderExerciseId: harder ? resolveExerciseKey(exercisesByKey, harder, key) : null,
        ...BUILT_IN_FIELDS,
    };
};

const buildWorkout = (exercisesByKey, planKey, session, week) => {
    const key = `${planKey}/${week}/${session.day}`;
    const blocks = session.listBlocks(week).map(({ exerciseKey, ...block }) => ({
        exerciseId: resolveExerciseKey(exercisesByKey, exerciseKey, key),
        ...block,
    }));
    return {
        id: deriveId(`workout/${key}`),
        title: `${session.title} ${week}`,
        blocks,
        estMinutes: estimateMinutes(blocks),
        ...BUILT_IN_FIELDS,
    };
};

const buildPlan = (exercisesByKey, key, { sessions, ...fields }) => {
    const weekNumbers = Array.from({ length: fields.weeks }, (_, index) => index + 1);
    const entries = weekNumbers.flatMap(week =>
        sessions.map(session => ({
            week,
            day: session.day,
            workout: buildWorkout(exercisesByKey, key, session, week),
        })),
    );
    const days = entries.map(({ week, day, workout }) => ({ week, day, workoutId: workout.id }));
    return {
        plan: { id: deriveId(`plan/${key}`), ...fields, days, isPublished: true, ...BUILT_IN_FIELDS },
        workouts: entries.map(({ workout }) => workout),
    };
};

/** Turns content, which refers to exercises by key, into records. Each session becomes one workout a week. */
export const buildLibrary = ({ exercisesByKey, plansByKey }) => {
    const builtPlans = Object.entries(plansByKey).map(([key, plan]) => buildPlan(exercisesByKey, key, plan));
    return {
        exercises: Object.keys(exercisesByKey).map(key => buildExercise(exercisesByKey, key)),
        workouts: builtPlans.flatMap(({ workouts }) => workouts),
        plans: builtPlans.map(({ plan }) => plan),
    };
};
