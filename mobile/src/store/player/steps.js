// A step, `{ blockIndex, setIndex }`, identifies one set of a workout session.
import { sumBy } from '@matside/domain/numbers';
import { groupBlockIndexes } from '@matside/domain/workouts';

export const getSet = ({ blocks }, { blockIndex, setIndex }) => blocks[blockIndex].sets[setIndex];

export const countDoneSets = block => block.sets.filter(set => set.isDone).length;

export const countSessionSets = ({ blocks }) => ({
    doneCount: sumBy(blocks, countDoneSets),
    totalCount: sumBy(blocks, block => block.sets.length),
});

/** Returns the indexes of the circuit that holds the block, or of that block alone. */
export const getGroup = ({ blocks }, blockIndex) =>
    groupBlockIndexes(blocks).find(group => group.includes(blockIndex));

/** Returns the sets left to do in a group of blocks, which alternate set by set. */
export const listPendingSteps = ({ blocks }, group) =>
    group
        .filter(blockIndex => !blocks[blockIndex].isSkipped)
        .flatMap(blockIndex => blocks[blockIndex].sets.map((_, setIndex) => ({ blockIndex, setIndex })))
        .filter(step => !getSet({ blocks }, step).isDone)
        .sort((first, second) => first.setIndex - second.setIndex || first.blockIndex - second.blockIndex);

/** Returns every set left to do: the current group's, those after it, then those passed over before it. */
export const listUpcomingSteps = session => {
    const groups = groupBlockIndexes(session.blocks);
    const groupIndex = groups.findIndex(group => group.includes(session.blockIndex));
    return [...groups.slice(groupIndex), ...groups.slice(0, groupIndex)].flatMap(group =>
        listPendingSteps(session, group),
    );
};

/** Returns the index of the block's first set that is not done, or -1. */
export const getActiveSetIndex = block => block.sets.findIndex(set => !set.isDone);
