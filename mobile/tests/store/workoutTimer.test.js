import {
    advanceTime,
    completeSet,
    extendRest,
    pauseTimer,
    skipPhase,
    startTimer,
    suspendSession,
} from '../../src/store/player/sessionChanges';
import { countDoneSets } from '../../src/store/player/steps';
import { getPhaseMillisecondsLeft, listCues } from '../../src/store/player/timer';
import { describeCue } from '../../src/utils/playerFormat';
import { applyChange, buildSession, CLIMBER, PLANK, SQUAT } from '../support/workoutSession';

const startBlocks = blocks => applyChange(buildSession(blocks), startTimer);

const logFirstSet = blocks =>
    applyChange(buildSession(blocks), completeSet, { step: { blockIndex: 0, setIndex: 0 } });

const listPhases = ({ timer }) => timer.phases.map(({ kind, seconds }) => `${kind} ${seconds}`);

const getSecondsLeft = ({ timer }, second) => getPhaseMillisecondsLeft(timer, second * 1000) / 1000;

describe('EMOM', () => {
    test('has a cue at each minute and a distinct one at 10:00', () => {
        const cues = listCues(startBlocks([CLIMBER]).timer).map(cue => [cue.timestamp / 60_000, cue.name]);

        expect(cues).toEqual([
            ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map(minute => [minute, 'interval']),
            [10, 'finish'],
        ]);
    });

    test('at 5:30 five rounds are done and 30 s of the sixth are left', () => {
        const session = applyChange(startBlocks([CLIMBER]), advanceTime, { second: 330 });

        expect([countDoneSets(session.blocks[0]), getSecondsLeft(session, 330)]).toEqual([5, 30]);
    });

    test('no time passes while it is paused', () => {
        const paused = applyChange(startBlocks([CLIMBER]), pauseTimer, { second: 20 });

        expect(getSecondsLeft(applyChange(paused, startTimer, { second: 500 }), 510)).toBe(30);
    });

    test('leaving the player pauses it', () => {
        const session = applyChange(startBlocks([CLIMBER]), suspendSession, { second: 20 });

        expect(getSecondsLeft(session, 500)).toBe(40);
    });

    test('its end opens the next block', () => {
        expect(applyChange(startBlocks([CLIMBER, SQUAT]), advanceTime, { second: 600 })).toMatchObject({
            blockIndex: 1,
            timer: null,
        });
    });

    test('in a circuit, the exercises alternate by the minute', () => {
        const block = { ...CLIMBER, rounds: 2, circuitId: 'a' };

        expect(startBlocks([block, block]).timer.phases.map(phase => phase.blockIndex)).toEqual([0, 1, 0, 1]);
    });

    test('a cue on a locked phone names the round and its target', () => {
        const session = startBlocks([CLIMBER]);

        expect(describeCue(session, listCues(session.timer)[0])).toEqual({
            title: 'Round 2 of 10',
            body: 'climber · 20 reps',
        });
    });
});

describe('timed block', () => {
    test('runs a lead-in, then its sets with rest between them', () => {
        expect(listPhases(startBlocks([PLANK]))).toEqual(['prepare 5', 'work 45', 'rest 30', 'work 45']);
    });

    test('a set per side runs twice', () => {
        expect(listPhases(startBlocks([{ ...PLANK, sets: 1, perSide: true }]))).toEqual([
            'prepare 5',
            'work 45',
            'switchSides 5',
            'work 45',
        ]);
    });

    test('a set that ends early records the seconds held', () => {
        const session = applyChange(startBlocks([PLANK]), skipPhase, { second: 35 });

        expect(session.blocks[0].sets[0]).toMatchObject({ isDone: true, seconds: 30 });
    });

    test('in a circuit, the timer stops at a set that the user logs', () => {
        const blocks = [PLANK, SQUAT].map(block => ({ ...block, circuitId: 'a' }));

        expect(listPhases(startBlocks(blocks))).toEqual(['prepare 5', 'work 45']);
    });
});

describe('rest', () => {
    test('starts when a set is logged', () => {
        expect(listPhases(logFirstSet([{ ...SQUAT, restSeconds: 90 }]))).toEqual(['rest 90']);
    });

    test('can be extended', () => {
        expect(getSecondsLeft(applyChange(logFirstSet([SQUAT]), extendRest, { seconds: 15 }), 0)).toBe(75);
    });

    test('does not follow the last set of the workout', () => {
        expect(logFirstSet([{ ...SQUAT, sets: 1 }]).timer).toBeNull();
    });
});
