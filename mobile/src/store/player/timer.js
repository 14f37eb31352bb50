// A timer is `{ phases, totalSeconds, endsAt, pausedMilliseconds }`, and derives its time from timestamps.
// `phases` are the ones left, the current one first. That one ends at `endsAt`, which is null while paused.
// A phase is a step with a `kind` (`prepare`, `work`, `switchSides` or `rest`) and `seconds`.
import { sumBy } from '@matside/domain/numbers';
import { EMOM_ROUND_SECONDS } from '@matside/domain/workouts';
import { getActiveSetIndex, getGroup, getSet, listPendingSteps } from './steps';

const PREPARE_SECONDS = 5;

export const createTimer = (phases, now) => ({
    phases,
    totalSeconds: sumBy(phases, phase => phase.seconds),
    endsAt: now + phases[0].seconds * 1000,
    pausedMilliseconds: null,
});

export const isRunning = timer => timer !== null && timer.endsAt !== null;

/** A rest timer runs between two sets that the user starts; any other timer runs the sets itself. */
export const isRestTimer = timer => timer !== null && timer.phases.every(phase => phase.kind === 'rest');

export const getPhaseMillisecondsLeft = (timer, now) =>
    isRunning(timer) ? Math.max(0, timer.endsAt - now) : timer.pausedMilliseconds;

const listSetPhases = (session, step) => {
    const { format, perSide, target } = session.blocks[step.blockIndex];
    if (format === 'emom') {
        return [{ ...step, kind: 'work', seconds: EMOM_ROUND_SECONDS, completesSet: true }];
    }
    const work = { ...step, kind: 'work', seconds: getSet(session, step).seconds || target.seconds };
    if (!perSide) {
        return [{ ...work, completesSet: true }];
    }
    return [
        { ...work, side: 'first' },
        { ...step, kind: 'switchSides', seconds: PREPARE_SECONDS },
        { ...work, side: 'second', completesSet: true },
    ];
};

/** Returns the steps from the active set on, up to the end of its group or a set that has no timer. */
const listIntervalSteps = session => {
    const { blocks, blockIndex } = session;
    const setIndex = getActiveSetIndex(blocks[blockIndex]);
    const steps = listPendingSteps(session, getGroup(session, blockIndex));
    const startIndex = steps.findIndex(step => step.blockIndex === blockIndex && step.setIndex === setIndex);
    const laterSteps = startIndex === -1 ? [] : steps.slice(startIndex);
    const endIndex = laterSteps.findIndex(step => blocks[step.blockIndex].format === 'sets');
    return endIndex === -1 ? laterSteps : laterSteps.slice(0, endIndex);
};

/** Returns the phases that the current EMOM or timed block runs. An EMOM has neither lead-in nor rest. */
export const listIntervalPhases = session =>
    listIntervalSteps(session).flatMap((step, index, steps) => {
        const { format, restSeconds } = session.blocks[(steps[index - 1] ?? step).blockIndex];
        const leadIn =
            index === 0
                ? { kind: 'prepare', seconds: PREPARE_SECONDS }
                : { kind: 'rest', seconds: restSeconds };
        const hasLeadIn = format === 'timed' && leadIn.seconds > 0;
        return [...(hasLeadIn ? [{ ...step, ...leadIn }] : []), ...listSetPhases(session, step)];
    });

const getCueName = (phase, nextPhase) => {
    if (phase.kind !== 'work') {
        return 'start';
    }
    return nextPhase ? 'interval' : 'finish';
};

/** Returns a cue, `{ timestamp, name, phase, nextPhase }`, for the end of each phase of a running timer. */
export const listCues = ({ phases, endsAt }) => {
    let timestamp = endsAt;
    return phases.map((phase, index) => {
        const nextPhase = phases[index + 1];
        const cue = { timestamp, name: getCueName(phase, nextPhase), phase, nextPhase };
        timestamp += (nextPhase?.seconds ?? 0) * 1000;
        return cue;
    });
};
