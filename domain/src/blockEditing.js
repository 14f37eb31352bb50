// Functions here return changed copies. A block that does not change keeps its identity.

const DEFAULT_TARGETS = {
    sets: { sets: 3, reps: 10, seconds: null, rounds: null },
    timed: { sets: 3, reps: null, seconds: 30, rounds: null },
    emom: { sets: 1, reps: 10, seconds: null, rounds: 10 },
};

export const BLANK_BLOCK_OPTIONS = {
    restSeconds: null,
    weightKg: null,
    perSide: false,
    isWarmUp: false,
    notes: null,
    circuitId: null,
};

export const createBlock = exercise => {
    const format = exercise.isTimed ? 'timed' : 'sets';
    return { exerciseId: exercise.id, format, ...DEFAULT_TARGETS[format], ...BLANK_BLOCK_OPTIONS };
};

/** Keeps the targets that both formats have, and drops those that the new one lacks. */
export const changeBlockFormat = (block, format) => {
    const defaults = DEFAULT_TARGETS[format];
    const involvesEmom = format === 'emom' || block.format === 'emom';
    if (format === block.format) {
        return block;
    }
    return {
        ...block,
        ...defaults,
        format,
        sets: involvesEmom ? defaults.sets : block.sets,
        reps: defaults.reps && (block.reps ?? defaults.reps),
        restSeconds: involvesEmom ? null : block.restSeconds,
    };
};

const isSameCircuit = (block, other) => Boolean(block?.circuitId) && block.circuitId === other?.circuitId;

/** Element `index` says whether that block and the next one are in one circuit. */
export const listCircuitLinks = blocks =>
    blocks.map((block, index) => isSameCircuit(block, blocks[index + 1]));

/** Names the circuits A, B, C… in order. A block with no link is in none. */
const applyCircuitLinks = (blocks, links) => {
    let circuitCount = 0;
    return blocks.map((block, index) => {
        if (links[index] && !links[index - 1]) {
            circuitCount++;
        }
        const isInCircuit = links[index] || links[index - 1];
        const circuitId = isInCircuit ? String.fromCharCode('A'.charCodeAt(0) + circuitCount - 1) : null;
        return circuitId === block.circuitId ? block : { ...block, circuitId };
    });
};

export const normalizeCircuits = blocks => applyCircuitLinks(blocks, listCircuitLinks(blocks));

/** Joins the block at `index` and the next one in a circuit, or splits their circuit between them. */
export const toggleCircuitLink = (blocks, index) =>
    applyCircuitLinks(
        blocks,
        listCircuitLinks(blocks).map((isLinked, linkIndex) =>
            linkIndex === index && index < blocks.length - 1 ? !isLinked : isLinked,
        ),
    );

/** A block inserted inside a circuit joins it. */
export const insertBlock = (blocks, index, block) => {
    const isInsideCircuit = isSameCircuit(blocks[index - 1], blocks[index]);
    const insertedBlock = isInsideCircuit ? { ...block, circuitId: blocks[index].circuitId } : block;
    return normalizeCircuits([...blocks.slice(0, index), insertedBlock, ...blocks.slice(index)]);
};

const omitBlock = (blocks, omittedIndex) => blocks.filter((_, index) => index !== omittedIndex);

export const removeBlock = (blocks, index) => normalizeCircuits(omitBlock(blocks, index));

/** A block that is moved away from its circuit leaves it. */
export const moveBlock = (blocks, fromIndex, toIndex) =>
    insertBlock(omitBlock(blocks, fromIndex), toIndex, blocks[fromIndex]);
