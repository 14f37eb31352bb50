import { sumBy } from './numbers.js';

export const EMOM_ROUND_SECONDS = 60;
const SECONDS_PER_REP = 3;
const TRANSITION_SECONDS = 20;
const DEFAULT_REST_SECONDS = { sets: 60, timed: 30, emom: 0 };
const DEFAULT_CIRCUIT_REST_SECONDS = 15;

/** An EMOM block has one set per round. */
export const countSets = block => (block.format === 'emom' ? block.rounds : block.sets);

export const getRestSeconds = block =>
    block.restSeconds ??
    (block.circuitId ? DEFAULT_CIRCUIT_REST_SECONDS : DEFAULT_REST_SECONDS[block.format]);

const estimateSetSeconds = block => {
    if (block.format === 'emom') {
        return EMOM_ROUND_SECONDS;
    }
    const sideSeconds = block.format === 'timed' ? block.seconds : block.reps * SECONDS_PER_REP;
    return sideSeconds * (block.perSide ? 2 : 1) + getRestSeconds(block);
};

const estimateSeconds = blocks =>
    sumBy(blocks, block => countSets(block) * estimateSetSeconds(block) + TRANSITION_SECONDS);

export const estimateMinutes = blocks => Math.ceil(estimateSeconds(blocks) / 60);

/** Returns arrays of block indexes: adjacent blocks with one `circuitId` share an array. */
export const groupBlockIndexes = blocks => {
    const groups = [];
    blocks.forEach((block, index) => {
        if (block.circuitId && block.circuitId === blocks[index - 1]?.circuitId) {
            groups.at(-1).push(index);
        } else {
            groups.push([index]);
        }
    });
    return groups;
};

const withSetCount = (block, setCount) => ({
    ...block,
    [block.format === 'emom' ? 'rounds' : 'sets']: setCount,
});

/** Returns `blocks` with one set fewer in the longest block or circuit, or null when each has one set. */
const removeOneSet = blocks => {
    const getSeconds = indexes => estimateSeconds(indexes.map(index => blocks[index]));
    const [longestGroup] = groupBlockIndexes(blocks)
        .filter(indexes => indexes.some(index => countSets(blocks[index]) > 1))
        .sort((first, second) => getSeconds(second) - getSeconds(first));
    if (!longestGroup) {
        return null;
    }
    return blocks.map((block, index) =>
        longestGroup.includes(index) ? withSetCount(block, Math.max(1, countSets(block) - 1)) : block,
    );
};

/** Returns `blocks` without the last one whose category another block covers, or null when there is none. */
const removeOneBlock = (blocks, getCategory) => {
    const getKind = block => (block.isWarmUp ? 'warmUp' : getCategory(block.exerciseId));
    const removableBlock = blocks
        .filter(block => blocks.some(other => other !== block && getKind(other) === getKind(block)))
        .at(-1);
    return removableBlock ? blocks.filter(block => block !== removableBlock) : null;
};

/**
 * Trims sets and rounds, then whole blocks, until the workout fits `minutes`. The warm-up and each
 * category keep at least one set, even if the result is then longer than `minutes`.
 */
export const shortenBlocks = (blocks, minutes, getCategory) => {
    let shortenedBlocks = blocks;
    while (estimateMinutes(shortenedBlocks) > minutes) {
        const nextBlocks = removeOneSet(shortenedBlocks) ?? removeOneBlock(shortenedBlocks, getCategory);
        if (!nextBlocks) {
            break;
        }
        shortenedBlocks = nextBlocks;
    }
    return shortenedBlocks;
};
