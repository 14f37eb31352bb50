import { formatCount } from './format';
import { formatBlockTarget, formatSeconds } from './trainingFormat';

/** An EMOM has rounds, and every other block has sets. */
export const getSetNoun = format => (format === 'emom' ? 'round' : 'set');

/** "4 sets × 10 reps", for a block of a workout session. */
export const formatSessionBlock = ({ format, perSide, target, sets }) =>
    formatBlockTarget({ format, perSide, ...target, sets: sets.length, rounds: sets.length });

/** "Round 4 of 10" or "Set 2 of 3". */
const formatSetPosition = ({ format, sets }, setIndex) =>
    `${format === 'emom' ? 'Round' : 'Set'} ${setIndex + 1} of ${sets.length}`;

const formatTarget = ({ reps, seconds }) =>
    seconds ? formatSeconds(seconds) : reps && formatCount(reps, 'rep');

/** Returns the `title` and `body` of the notification that stands in for a cue on a locked phone. */
export const describeCue = ({ blocks }, { name, phase, nextPhase }) => {
    const { blockIndex, setIndex, kind, seconds } = nextPhase ?? phase;
    const block = blocks[blockIndex];
    const position = formatSetPosition(block, setIndex);
    if (name === 'finish') {
        return { title: 'Time!', body: `${block.exerciseName} is done.` };
    }
    if (!nextPhase) {
        return { title: 'Rest is over', body: `${block.exerciseName} · ${position}` };
    }
    if (kind === 'rest') {
        return { title: `Rest for ${formatSeconds(seconds)}`, body: `Next: ${block.exerciseName}` };
    }
    return {
        title: kind === 'switchSides' ? 'Switch sides' : position,
        body: [block.exerciseName, formatTarget(block.target)].filter(Boolean).join(' · '),
    };
};
