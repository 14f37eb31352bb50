import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { downsamplePoints, listAxisTicks, MAX_CHART_POINT_COUNT } from '../src/charts.js';

describe('downsamplePoints', () => {
    const tenYears = Array.from({ length: 3650 }, (_, day) => ({ day, value: 75 + Math.sin(day) }));

    test('bounds 10 years of daily values', () => {
        expect(downsamplePoints(tenYears).length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
    });

    test('keeps the first and the last point', () => {
        const points = downsamplePoints(tenYears);

        expect([points[0].day, points.at(-1).day]).toEqual([0, 3649]);
    });

    test('keeps a peak of one day', () => {
        const peak = { day: 1234, value: 90 };

        expect(downsamplePoints(tenYears.with(peak.day, peak))).toContain(peak);
    });

    test('leaves a short series whole', () => {
        expect(downsamplePoints(tenYears.slice(0, 90))).toHaveLength(90);
    });
});

describe('listAxisTicks', () => {
    test.each([
        [
            [72, 68.4, 66],
            [66, 68, 70, 72],
        ],
        [[68.4], [67, 68, 69]],
        [
            [21.4, 21.5],
            [21.4, 21.5],
        ],
    ])('%j gives %j', (values, expected) => {
        expect(listAxisTicks(values)).toEqual(expected);
    });

    test('encloses any values in two to six ticks', () => {
        const anyValue = fc.nat(100_000).map(hundredths => hundredths / 100);
        const property = fc.property(fc.array(anyValue, { minLength: 1 }), values => {
            const ticks = listAxisTicks(values);
            const isEnclosed = values.every(value => value >= ticks[0] && value <= ticks.at(-1));
            return isEnclosed && ticks.length >= 2 && ticks.length <= 6;
        });

        fc.assert(property, { seed: 20260610, numRuns: 1000 });
    });
});
