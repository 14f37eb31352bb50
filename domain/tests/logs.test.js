import { describe, expect, test } from 'vitest';
import { isTargetMet, listDistinctLogs, validateLog, validateSet } from '../src/logs.js';

const NOW = Date.parse('2026-06-10T18:00:00Z');

const validateChanges = changes =>
    validateLog(
        { title: 'Legs', startedAt: '2026-06-10T17:00:00Z', durationSec: 1800, sets: [], ...changes },
        { now: NOW, units: 'metric' },
    );

describe('validateSet', () => {
    test.each([null, 0, 12.5, 1000])('accepts a load of %s kg', weightKg => {
        expect(validateSet({ reps: 10, weightKg }, 'metric')).toEqual({});
    });

    test.each([-1, 1000.1, NaN])('rejects a load of %s kg', weightKg => {
        expect(validateSet({ weightKg }, 'metric')).toEqual({
            weightKg: 'Enter a number from 0 to 1,000 kg',
        });
    });

    test('words the load range in the user’s units', () => {
        expect(validateSet({ weightKg: 2000 }, 'imperial').weightKg).toBe(
            'Enter a number from 0 to 2,204.6 lb',
        );
    });

    test.each([-1, 2.5, 1001, NaN])('rejects %s reps', reps => {
        expect(Object.keys(validateSet({ reps }, 'metric'))).toEqual(['reps']);
    });
});

describe('validateLog', () => {
    test('accepts a start 5 minutes ahead', () => {
        expect(validateChanges({ startedAt: '2026-06-10T18:05:00Z' })).toEqual({});
    });

    test('rejects a later start', () => {
        expect(validateChanges({ startedAt: '2026-06-10T18:05:01Z' })).toEqual({
            startedAt: 'The date can’t be in the future',
        });
    });

    test.each([0, 11, 5.5])('rejects an effort of %s', effort => {
        expect(Object.keys(validateChanges({ effort }))).toEqual(['effort']);
    });

    test('names the error of a set by its index', () => {
        expect(Object.keys(validateChanges({ sets: [{ reps: 5 }, { seconds: -1 }] }))).toEqual([
            'sets.1.seconds',
        ]);
    });

    test('rejects more than 1,000 sets', () => {
        expect(Object.keys(validateChanges({ sets: Array(1001).fill({ reps: 1 }) }))).toEqual(['sets']);
    });
});

describe('isTargetMet', () => {
    const target = { reps: 10, weightKg: 20, seconds: null };

    test.each([
        ['the target itself', { reps: 10, weightKg: 20 }, true],
        ['one rep fewer', { reps: 9, weightKg: 20 }, false],
        ['a lighter weight', { reps: 12, weightKg: 18 }, false],
        ['44.0 lb for 20 kg', { reps: 10, weightKg: 44 / 2.2046 }, true],
    ])('%s', (_name, set, expected) => {
        expect(isTargetMet({ ...set, target })).toBe(expected);
    });
});

describe('listDistinctLogs', () => {
    const manualLog = { source: 'manual', startedAt: '2026-06-10T18:00:00Z', durationSec: 1800 };

    test('a device log that overlaps a manual one is left out', () => {
        const deviceLog = { source: 'device', startedAt: '2026-06-10T18:01:00Z', durationSec: 1800 };

        expect(listDistinctLogs([deviceLog, manualLog])).toEqual([manualLog]);
    });

    test('a device log that starts when a manual one ends is kept', () => {
        const deviceLog = { source: 'device', startedAt: '2026-06-10T18:30:00Z', durationSec: 1800 };

        expect(listDistinctLogs([deviceLog, manualLog])).toHaveLength(2);
    });
});
