import { describe, expect, test } from 'vitest';
import {
    getCompliancePercent,
    isCheckInDue,
    listAttentionReasons,
    validateCheckIn,
    validateLogComment,
} from '../src/coaching.js';

const TODAY = '2026-06-10';

describe('getCompliancePercent', () => {
    test('is done divided by done plus missed, rounded', () => {
        expect(getCompliancePercent({ doneCount: 8, missedCount: 4 })).toBe(67);
    });

    test('is null when nothing is done or missed', () => {
        expect(getCompliancePercent({ doneCount: 0, missedCount: 0 })).toBeNull();
    });
});

describe('listAttentionReasons', () => {
    const buildActivePlan = endDate => ({ status: 'active', endDate });
    const clientOnTrack = {
        compliancePercent: 70,
        inactiveDayCount: 4,
        openPlans: [buildActivePlan('2026-06-18')],
        unreviewedCheckInCount: 0,
        today: TODAY,
    };

    test.each([
        ['a client just within every threshold', {}, []],
        ['no compliance figure', { compliancePercent: null }, []],
        ['compliance of 69 %', { compliancePercent: 69 }, ['lowCompliance']],
        ['compliance of 0 %', { compliancePercent: 0 }, ['lowCompliance']],
        ['5 inactive days', { inactiveDayCount: 5 }, ['inactive']],
        ['no open plan', { openPlans: [] }, ['noPlan']],
        ['a plan that ends in 7 days', { openPlans: [buildActivePlan('2026-06-17')] }, ['planEnding']],
        [
            'an ending plan with a successor assigned',
            { openPlans: [buildActivePlan(TODAY), { status: 'assigned', endDate: null }] },
            [],
        ],
        [
            'an ending plan beside a longer one',
            { openPlans: [buildActivePlan('2026-07-01'), buildActivePlan(TODAY)] },
            [],
        ],
        ['a paused plan', { openPlans: [{ status: 'paused', endDate: TODAY }] }, []],
        ['an unreviewed check-in', { unreviewedCheckInCount: 1 }, ['checkIn']],
    ])('%s', (_name, changes, expectedReasons) => {
        expect(listAttentionReasons({ ...clientOnTrack, ...changes })).toEqual(expectedReasons);
    });
});

test.each([
    [undefined, true],
    ['2026-06-04', false],
    ['2026-06-03', true],
])('isCheckInDue on 10 June with lastDate=%s is %s', (lastDate, isDue) => {
    expect(isCheckInDue(lastDate, TODAY)).toBe(isDue);
});

describe('validateCheckIn', () => {
    const validateChanges = (changes, units = 'metric') =>
        validateCheckIn({ date: TODAY, energy: 3, adherence: 5, ...changes }, { today: TODAY, units });

    test('weight and note are optional', () => {
        expect(validateChanges({ weightKg: null })).toEqual({});
    });

    test('the weight range is stated in the units of the user', () => {
        expect(validateChanges({ weightKg: 500 }, 'imperial')).toEqual({
            weightKg: 'Enter a number from 44.1 to 881.8 lb',
        });
    });

    test.each([
        ['energy', null],
        ['adherence', 6],
        ['weightKg', NaN],
        ['date', '2026-06-11'],
    ])('rejects %s=%s', (field, value) => {
        expect(Object.keys(validateChanges({ [field]: value }))).toEqual([field]);
    });
});

test('a comment of only whitespace is rejected', () => {
    expect(validateLogComment({ text: ' \n' })).toEqual({ text: 'Write a comment first' });
});
