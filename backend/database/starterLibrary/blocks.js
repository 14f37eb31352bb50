const BLOCK_DEFAULTS = { sets: 1, reps: null, seconds: null, rounds: null };
const WARM_UP_SECONDS = 40;

export const PER_SIDE = { perSide: true };

export const buildReps = (exerciseKey, reps, fields) => ({
    ...BLOCK_DEFAULTS,
    exerciseKey,
    format: 'sets',
    reps,
    ...fields,
});

export const buildTimed = (exerciseKey, seconds, fields) => ({
    ...BLOCK_DEFAULTS,
    exerciseKey,
    format: 'timed',
    seconds,
    ...fields,
});

export const buildEmom = (exerciseKey, rounds, reps) => ({
    ...BLOCK_DEFAULTS,
    exerciseKey,
    format: 'emom',
    rounds,
    reps,
});

export const buildWarmUp = (...exerciseKeys) =>
    exerciseKeys.map(key => buildTimed(key, WARM_UP_SECONDS, { restSeconds: 0, isWarmUp: true }));

/** Makes `blocks` alternate set by set. */
export const buildCircuit = ({ circuitId = 'main', sets, restSeconds }, blocks) =>
    blocks.map(block => ({ ...block, circuitId, sets, restSeconds }));
