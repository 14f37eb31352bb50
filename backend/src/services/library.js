import { validateExercise, validatePlan, validateWorkout } from '@matside/domain/library';
import { sortPlanDays } from '@matside/domain/planEditing';
import { estimateMinutes } from '@matside/domain/workouts';
import { assertFound, assertValid, createIdTakenError } from '../errors.js';
import { listAllClientIds } from '../models/coachConnections.js';
import { exerciseTable, planTable, workoutTable } from '../models/library.js';
import { assertAttachable } from './media.js';

export const getVisibleLibraryRecord = async (database, user, table, id) => {
    const [record] = await table.listVisibleByIds(database, user, [id]);
    return assertFound(record, `${table.name} record`, id);
};

const assertAllVisible = async (database, user, table, ids, field) => {
    const records = await table.listVisibleByIds(database, user, ids);
    const unknownId = ids.find(id => !records.some(record => record.id === id));
    if (unknownId) {
        assertValid({ [field]: 'Something in here is no longer available' }, { [field]: unknownId });
    }
};

const BLOCK_DEFAULTS = { sets: 1, reps: null, seconds: null, rounds: null };

// Each kind's `prepare` validates a coach's input and returns the fields to store.

export const EXERCISES = {
    table: exerciseTable,
    prepare: async (database, coach, input) => {
        assertValid(validateExercise(input), input);
        await assertAttachable(database, coach, input.videoKey, 'video');
        for (const field of ['easierExerciseId', 'harderExerciseId'].filter(name => input[name])) {
            await assertAllVisible(database, coach, exerciseTable, [input[field]], field);
        }
        return { ...input, name: input.name.trim() };
    },
};

export const WORKOUTS = {
    table: workoutTable,
    prepare: async (database, coach, input) => {
        assertValid(validateWorkout(input, coach.units), input);
        await assertAttachable(database, coach, input.videoKey, 'video');
        const blocks = input.blocks.map(block => ({ ...BLOCK_DEFAULTS, ...block }));
        const exerciseIds = blocks.map(block => block.exerciseId);
        await assertAllVisible(database, coach, exerciseTable, exerciseIds, 'blocks');
        return { ...input, title: input.title.trim(), blocks, estMinutes: estimateMinutes(blocks) };
    },
};

export const PLANS = {
    table: planTable,
    /** The workouts of `currentPlan` may stay, even those that the coach cannot see. */
    prepare: async (database, coach, input, currentPlan) => {
        assertValid(validatePlan(input), input);
        const currentIds = currentPlan?.days.map(day => day.workoutId) ?? [];
        const addedIds = input.days.map(day => day.workoutId).filter(id => !currentIds.includes(id));
        await assertAllVisible(database, coach, workoutTable, addedIds, 'days');
        return { ...input, title: input.title.trim(), days: sortPlanDays(input.days) };
    },
};

export const addContent = async ({ pool, realtime }, coach, { table, prepare }, input) => {
    const fields = await prepare(pool, coach, input);
    const record =
        (await table.insert(pool, { ...fields, ownerCoachId: coach.id })) ??
        (await table.find(pool, input.id));
    if (record.ownerCoachId !== coach.id) {
        throw createIdTakenError(input.id);
    }
    if (record.isPublished) {
        realtime.markSnapshotStale(await listAllClientIds(pool, coach.id));
    }
    return record;
};
