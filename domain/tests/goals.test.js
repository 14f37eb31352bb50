import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    computeProgressPercent,
    countWeekWorkouts,
    evaluateGoal,
    isOverdue,
    validateGoal,
} from '../src/goals.js';

const OPTIONS = { seed: 20260610, numRuns: 1000 };
const TODAY = '2026-06-10';

describe('computeProgressPercent', () => {
    const anyValue = fc.integer({ min: 200, max: 4000 }).map(tenths => tenths / 10);
    const anyGoal = fc
        .record({ startValue: anyValue, targetValue: anyValue })
        .filter(goal => goal.startValue !== goal.targetValue);
    const getDirection = goal => Math.sign(goal.targetValue - goal.startValue);

    test.each([
        [72, 66, 68.4, 60],
        [60, 70, 65, 50],
        [72, 66, 75, 0],
        [0, 10_000, 9999, 99],
    ])('from %d to %d, %d is %d percent', (startValue, targetValue, value, expected) => {
        expect(computeProgressPercent({ startValue, targetValue }, value)).toBe(expected);
    });

    test('is 0 at the start', () => {
        fc.assert(
            fc.property(anyGoal, goal => computeProgressPercent(goal, goal.startValue) === 0),
            OPTIONS,
        );
    });

    test('is a whole number from 0 to 100', () => {
        const property = fc.property(anyGoal, anyValue, (goal, value) => {
            const percent = computeProgressPercent(goal, value);
            return Number.isInteger(percent) && percent >= 0 && percent <= 100;
        });

        fc.assert(property, OPTIONS);
    });

    test('is 100 exactly at and past the target', () => {
        const property = fc.property(anyGoal, fc.integer({ min: -20, max: 20 }), (goal, tenthsPastTarget) => {
            const value = goal.targetValue + (getDirection(goal) * tenthsPastTarget) / 10;
            expect(computeProgressPercent(goal, value) === 100).toBe(tenthsPastTarget >= 0);
        });

        fc.assert(property, OPTIONS);
    });

    test('never falls when the value moves in the direction of the target', () => {
        const property = fc.property(anyGoal, anyValue, fc.nat(50), (goal, value, step) => {
            const nextValue = value + getDirection(goal) * step;
            return computeProgressPercent(goal, nextValue) >= computeProgressPercent(goal, value);
        });

        fc.assert(property, OPTIONS);
    });
});

describe('evaluateGoal', () => {
    const readings = {
        today: TODAY,
        latestMeasurements: [{ id: 'waist-entry', type: 'waist', value: 76, date: '2026-06-08' }],
        stepCount: 8000,
        workoutCount: 0,
    };
    const evaluate = fields => evaluateGoal({ status: 'active', measurementType: null, ...fields }, readings);

    test('a goal that reaches its target names the entry that achieved it', () => {
        const goal = evaluate({
            type: 'measurement',
            measurementType: 'waist',
            startValue: 82,
            targetValue: 76,
        });

        expect(goal).toMatchObject({ status: 'achieved', achievedMeasurementId: 'waist-entry' });
    });

    test('a body goal with no measurement is at its start', () => {
        const goal = evaluate({ type: 'weight', startValue: 72, targetValue: 66 });

        expect(goal).toMatchObject({ currentValue: 72, progressPercent: 0 });
    });

    test('an achieved steps goal shows today', () => {
        const goal = evaluate({ type: 'steps', startValue: 0, targetValue: 10_000, status: 'achieved' });

        expect(goal).toMatchObject({ status: 'achieved', progressPercent: 80 });
    });
});

describe('countWeekWorkouts', () => {
    const buildLog = (source, dateTime) => ({
        source,
        date: dateTime.slice(0, 10),
        startedAt: `${dateTime}:00Z`,
        durationSec: 1800,
    });

    test('counts Monday to Sunday', () => {
        const logs = ['07', '08', '14', '15'].map(day => buildLog('manual', `2026-06-${day}T18:00`));

        expect(countWeekWorkouts(logs, TODAY)).toBe(2);
    });

    test.each([
        ['18:01', 1],
        ['18:30', 2],
    ])('a manual workout at 18:00 and a device workout at %s count as %d', (time, expected) => {
        const logs = [buildLog('manual', `${TODAY}T18:00`), buildLog('device', `${TODAY}T${time}`)];

        expect(countWeekWorkouts(logs, TODAY)).toBe(expected);
    });

    test('a workout across Sunday midnight does not count in both weeks', () => {
        const logs = [buildLog('manual', '2026-06-07T23:59'), buildLog('device', '2026-06-08T00:00')];

        expect(countWeekWorkouts(logs, TODAY)).toBe(0);
    });
});

test('a steps target must be a whole number in range', () => {
    expect(validateGoal({ type: 'steps', startValue: 0, targetValue: 0 }, 'metric')).toEqual({
        targetValue: 'Enter a whole number from 1 to 100,000 steps',
    });
});

test.each([
    ['active', '2026-06-09', true],
    ['active', TODAY, false],
    ['achieved', '2026-06-09', false],
    ['active', null, false],
])('an %s goal with the deadline %s is overdue: %s', (status, deadline, expected) => {
    expect(isOverdue({ status, deadline }, TODAY)).toBe(expected);
});
