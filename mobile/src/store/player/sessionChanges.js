// Each export is a pure function `(session, options) => session`; `options.now` is the phone's clock and
// `options.serverNow` the corrected one, both in epoch milliseconds.
// Parts that a change leaves alone keep their identity, so their components do not render again.
import { createNextState } from '@reduxjs/toolkit';
import { countSessionSets, getSet, listUpcomingSteps } from './steps';
import { createTimer, getPhaseMillisecondsLeft, isRestTimer, isRunning, listIntervalPhases } from './timer';
import { createSet, readStopwatch } from './workoutSession';

const DEFAULT_TARGETS = {
    sets: { reps: 10, weightKg: null, seconds: null },
    timed: { reps: null, weightKg: null, seconds: 30 },
};

const MAX_UNUSED_SESSION_MILLISECONDS = 3 * 60 * 60_000;

const showNextBlock = session => {
    const [nextStep] = listUpcomingSteps(session);
    session.blockIndex = nextStep?.blockIndex ?? session.blockIndex;
    return nextStep;
};

const restBeforeNextSet = (session, now) => {
    const { restSeconds } = session.blocks[session.blockIndex];
    const nextStep = showNextBlock(session);
    const hasRest = nextStep && restSeconds > 0;
    session.timer = hasRest ? createTimer([{ ...nextStep, kind: 'rest', seconds: restSeconds }], now) : null;
};

/** The phases of an interval timer no longer match a block that has changed. */
const stopIntervalTimer = session => {
    if (!isRestTimer(session.timer)) {
        session.timer = null;
    }
};

/** A weight that the user typed also goes to the later sets, unless they have their own. */
const markSetDone = (session, step) => {
    const set = getSet(session, step);
    set.isDone = true;
    if (set.hasEditedWeight) {
        for (const laterSet of session.blocks[step.blockIndex].sets.slice(step.setIndex + 1)) {
            if (!laterSet.isDone && !laterSet.hasEditedWeight) {
                laterSet.weightKg = set.weightKg;
            }
        }
    }
};

const endPhase = (session, endedAt) => {
    const { timer } = session;
    const phase = timer.phases.shift();
    if (phase.completesSet) {
        markSetDone(session, phase);
    }
    if (timer.phases.length > 0) {
        Object.assign(timer, { endsAt: endedAt + timer.phases[0].seconds * 1000, pausedMilliseconds: null });
        session.blockIndex = timer.phases[0].blockIndex;
    } else if (phase.kind === 'work') {
        restBeforeNextSet(session, endedAt);
    } else {
        session.timer = null;
    }
};

const stopTimerClock = ({ timer }, now) => {
    if (isRunning(timer)) {
        Object.assign(timer, { pausedMilliseconds: getPhaseMillisecondsLeft(timer, now), endsAt: null });
    }
};

/** Ends every phase whose time has passed, and adds the time since the last change to the stopwatch. */
export const advanceTime = createNextState((session, { now }) => {
    while (isRunning(session.timer) && session.timer.endsAt <= now) {
        endPhase(session, session.timer.endsAt);
    }
    if (session.stopwatch.runningSince !== null) {
        session.stopwatch = { elapsedMilliseconds: readStopwatch(session.stopwatch, now), runningSince: now };
    }
});

export const suspendSession = createNextState((session, { now }) => {
    session.stopwatch = { elapsedMilliseconds: readStopwatch(session.stopwatch, now), runningSince: null };
    stopTimerClock(session, now);
    if (isRestTimer(session.timer)) {
        session.timer = null;
    }
});

/** An old session with no set done starts anew, so that its log is not dated to when it was first opened. */
export const resumeSession = createNextState((session, { now, serverNow }) => {
    const isOld = serverNow - Date.parse(session.log.startedAt) > MAX_UNUSED_SESSION_MILLISECONDS;
    if (isOld && countSessionSets(session).doneCount === 0) {
        session.log.startedAt = new Date(serverNow).toISOString();
        session.stopwatch = { elapsedMilliseconds: 0, runningSince: now };
    }
    session.stopwatch.runningSince ??= now;
});

export const changeSet = createNextState((session, { step, values: { reps, weightKg, seconds } }) => {
    const set = getSet(session, step);
    const hasEditedWeight = set.hasEditedWeight || weightKg !== set.weightKg;
    Object.assign(set, { reps, weightKg, seconds, hasEditedWeight });
});

export const completeSet = createNextState((session, { step, now }) => {
    markSetDone(session, step);
    session.blockIndex = step.blockIndex;
    session.blocks[step.blockIndex].isSkipped = false;
    restBeforeNextSet(session, now);
});

export const reopenSet = createNextState((session, { step }) => {
    getSet(session, step).isDone = false;
    session.blocks[step.blockIndex].isSkipped = false;
    session.timer = null;
});

/** The new set repeats the values of the last one. */
export const addSet = createNextState(session => {
    const block = session.blocks[session.blockIndex];
    const lastSet = block.sets.at(-1);
    const { reps, weightKg, seconds } = lastSet;
    const repeatedValues = lastSet.exerciseId === block.exerciseId ? { reps, weightKg, seconds } : {};
    block.sets.push({ ...createSet(block, [], 0), ...repeatedValues });
    block.isSkipped = false;
    stopIntervalTimer(session);
});

export const skipBlock = createNextState(session => {
    session.blocks[session.blockIndex].isSkipped = true;
    session.timer = null;
    showNextBlock(session);
});

export const openBlock = createNextState((session, { blockIndex }) => {
    if (blockIndex !== session.blockIndex) {
        session.blockIndex = blockIndex;
        session.timer = null;
    }
    session.blocks[blockIndex].isSkipped = false;
});

/** Sets that are done keep their exercise. The coach's weight and notes were for that exercise, and go. */
export const swapExercise = createNextState((session, { exercise, previousSets }) => {
    const block = session.blocks[session.blockIndex];
    const format = exercise.isTimed ? 'timed' : 'sets';
    const isSameMeasure = Boolean(exercise.isTimed) === Boolean(block.target.seconds);
    Object.assign(block, {
        exerciseId: exercise.id,
        exerciseName: exercise.name,
        format: block.format === 'emom' ? 'emom' : format,
        target: isSameMeasure ? { ...block.target, weightKg: null } : DEFAULT_TARGETS[format],
        notes: null,
        isSkipped: false,
    });
    block.sets = block.sets.map((set, index) => (set.isDone ? set : createSet(block, previousSets, index)));
    stopIntervalTimer(session);
});

/** Resumes a paused timer, or starts the current EMOM or timed block. */
export const startTimer = createNextState((session, { now }) => {
    const { timer } = session;
    if (timer === null || isRestTimer(timer)) {
        session.blocks[session.blockIndex].isSkipped = false;
        const phases = listIntervalPhases(session);
        session.timer = phases.length > 0 ? createTimer(phases, now) : null;
    } else if (!isRunning(timer)) {
        Object.assign(timer, { endsAt: now + timer.pausedMilliseconds, pausedMilliseconds: null });
    }
});

export const pauseTimer = createNextState((session, { now }) => {
    stopTimerClock(session, now);
});

export const extendRest = createNextState(({ timer }, { seconds }) => {
    if (isRestTimer(timer)) {
        timer.phases[0].seconds += seconds;
        timer.totalSeconds += seconds;
        timer.endsAt += seconds * 1000;
    }
});

/** Ends the current phase early. A timed set then records the seconds that it lasted. */
export const skipPhase = createNextState((session, { now }) => {
    if (session.timer === null) {
        return;
    }
    const [phase] = session.timer.phases;
    if (phase.kind === 'work' && session.blocks[phase.blockIndex].format === 'timed') {
        const set = getSet(session, phase);
        const heldSeconds = phase.seconds - Math.ceil(getPhaseMillisecondsLeft(session.timer, now) / 1000);
        set.seconds = Math.min(set.seconds || phase.seconds, heldSeconds);
    }
    endPhase(session, now);
});
