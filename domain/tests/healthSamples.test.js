import { describe, expect, test } from 'vitest';
import {
    normalizeMeals,
    normalizeMeasurements,
    normalizeMetrics,
    normalizeWorkouts,
} from '../src/healthSamples.js';

const toTime = dayAndTime => Date.parse(`2026-06-${dayAndTime}Z`);

describe('steps and sleep', () => {
    const buildSleep = (start, end, isAsleep = true) => ({
        startTime: toTime(start),
        endTime: toTime(end),
        isAsleep,
    });
    const normalizeSleep = (...samples) => normalizeMetrics([], samples, 'UTC');

    test('a step total is dated in the local zone', () => {
        const totals = [{ startTime: toTime('09T15:00'), count: 7999.6 }];

        expect(normalizeMetrics(totals, [], 'Asia/Tokyo')).toEqual([{ date: '2026-06-10', steps: 8000 }]);
    });

    test('sleep from 22:30 on 9 June to 06:30 is 480 minutes on 10 June', () => {
        expect(normalizeSleep(buildSleep('09T22:30', '10T06:30'))).toEqual([
            { date: '2026-06-10', sleepMinutes: 480 },
        ]);
    });

    test('a stage inside a night counts once, and a nap is added', () => {
        const metrics = normalizeSleep(
            buildSleep('10T14:00', '10T14:30'),
            buildSleep('09T23:00', '10T07:00'),
            buildSleep('10T01:00', '10T02:00'),
        );

        expect(metrics).toEqual([{ date: '2026-06-10', sleepMinutes: 510 }]);
    });

    test('sleep before a waking at midnight belongs to the wake date', () => {
        const metrics = normalizeSleep(
            buildSleep('09T22:00', '09T23:45'),
            buildSleep('10T00:15', '10T06:00'),
        );

        expect(metrics).toEqual([{ date: '2026-06-10', sleepMinutes: 450 }]);
    });

    test('time in bed is not sleep', () => {
        expect(normalizeSleep(buildSleep('09T22:00', '10T07:00', false))).toEqual([]);
    });
});

describe('workouts', () => {
    const getTitle = fields =>
        normalizeWorkouts([{ id: 'a', startTime: 0, durationSec: 60, ...fields }])[0].title;

    test.each([
        [{ activity: 'running' }, 'Run'],
        [{ activity: 'running', title: 'Park loop' }, 'Park loop'],
        [{ activity: null, title: null }, 'Workout'],
        [{ title: 'Park\u0000loop\ud83d' }, 'Park loop'],
        [{ title: '🏃'.repeat(100) }, '🏃'.repeat(80)],
    ])('%j is titled "%s"', (fields, title) => {
        expect(getTitle(fields)).toBe(title);
    });
});

describe('meals', () => {
    const buildFood = fields => ({ id: 'soup', name: 'Soup', startTime: toTime('10T12:30'), ...fields });

    test('the nutrient samples of one food become one meal', () => {
        expect(normalizeMeals([buildFood({ kcal: 310.4 }), buildFood({ proteinG: 18 })], 'UTC')).toEqual([
            {
                externalId: 'soup',
                name: 'Soup',
                date: '2026-06-10',
                mealType: 'lunch',
                kcal: 310,
                proteinG: 18,
                carbsG: 0,
                fatG: 0,
            },
        ]);
    });

    test.each([
        ['07:00', 'breakfast'],
        ['15:30', 'snack'],
        ['19:00', 'dinner'],
        ['01:00', 'snack'],
    ])('a food without a meal type at %s is %s', (time, mealType) => {
        expect(
            normalizeMeals([buildFood({ kcal: 1, startTime: toTime(`10T${time}`) })], 'UTC')[0].mealType,
        ).toBe(mealType);
    });

    test('a stated meal type is kept', () => {
        expect(normalizeMeals([buildFood({ kcal: 1, mealType: 'dinner' })], 'UTC')[0].mealType).toBe(
            'dinner',
        );
    });

    test('an entry with no calories or macros is left out', () => {
        expect(normalizeMeals([buildFood({ kcal: null })], 'UTC')).toEqual([]);
    });
});

describe('measurements', () => {
    test.each([
        ['appleHealth', 0.215],
        ['healthConnect', 21.5],
    ])('body fat from %s of %d is 21.5', (provider, value) => {
        expect(
            normalizeMeasurements([{ type: 'bodyFat', startTime: 0, value }], provider, 'UTC')[0].value,
        ).toBe(21.5);
    });

    test('the last weight of a date is kept', () => {
        const samples = [
            { type: 'weight', startTime: toTime('10T20:00'), value: 71.4 },
            { type: 'weight', startTime: toTime('10T07:00'), value: 70.9 },
        ];

        expect(normalizeMeasurements(samples, 'appleHealth', 'UTC')).toEqual([
            { type: 'weight', date: '2026-06-10', value: 71.4 },
        ]);
    });
});
