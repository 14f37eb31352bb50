import { describe, expect, test } from 'vitest';
import {
    checkMeasurementValue,
    getMeasurementQuantity,
    listDailyMeasurements,
    MEASUREMENT_TYPES,
    validateMeasurement,
} from '../src/measurements.js';
import { parseQuantity } from '../src/units.js';

const checkText = (text, type, units) =>
    checkMeasurementValue(parseQuantity(text, getMeasurementQuantity(type), units), type, units);

describe('validation', () => {
    test.each([
        ['500', 'weight', 'metric', 'Enter a number from 20 to 400 kg'],
        ['7,2,4', 'weight', 'metric', 'Enter a number from 20 to 400 kg'],
        ['', 'weight', 'metric', 'Enter a number from 20 to 400 kg'],
        ['72,4', 'weight', 'metric', null],
        ['44.0', 'weight', 'imperial', 'Enter a number from 44.1 to 881.8 lb'],
        ['44.1', 'weight', 'imperial', null],
        ['1.9', 'bodyFat', 'metric', 'Enter a number from 2 to 70 %'],
        ['251', 'waist', 'metric', 'Enter a number from 10 to 250 cm'],
    ])('%j as %s in %s units gives %j', (text, type, units, expected) => {
        expect(checkText(text, type, units)).toBe(expected);
    });

    test.each(MEASUREMENT_TYPES)('the imperial limits that the message for %s names are accepted', type => {
        const limits = checkText('0', type, 'imperial').match(/[\d.]+/g);

        expect(limits.map(text => checkText(text, type, 'imperial'))).toEqual([null, null]);
    });

    test('a future date is rejected', () => {
        const errors = validateMeasurement(
            { type: 'weight', value: 70, date: '2026-06-11' },
            { today: '2026-06-10' },
        );

        expect(errors).toEqual({ date: 'The date can’t be in the future' });
    });
});

describe('listDailyMeasurements', () => {
    const buildWeight = (value, fields) => ({
        type: 'weight',
        value,
        date: '2026-06-10',
        source: 'manual',
        createdAt: '2026-06-10T07:00:00Z',
        ...fields,
    });
    const listValues = (...measurements) =>
        listDailyMeasurements(measurements, 'weight').map(({ value }) => value);
    const LATER = { createdAt: '2026-06-10T09:00:00Z' };

    test('prefers a manual value to a later device value', () => {
        expect(listValues(buildWeight(70), buildWeight(71, { source: 'device', ...LATER }))).toEqual([70]);
    });

    test('prefers the later of two manual values', () => {
        expect(listValues(buildWeight(71, LATER), buildWeight(70))).toEqual([71]);
    });

    test('orders by date', () => {
        expect(listValues(buildWeight(70), buildWeight(71, { date: '2026-06-09' }))).toEqual([71, 70]);
    });

    test('leaves out other types', () => {
        expect(listValues(buildWeight(80, { type: 'waist' }))).toEqual([]);
    });
});
