import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatQuantity, parseQuantity, toDisplayRange, toInputText } from '../src/units.js';

const OPTIONS = { seed: 20260610, numRuns: 1000 };

const anyQuantity = fc.constantFrom('mass', 'length', 'percent');
const anyUnits = fc.constantFrom('metric', 'imperial');

describe('display', () => {
    test.each([
        [80, 'mass', 'imperial', '176.4 lb'],
        [80, 'mass', 'metric', '80 kg'],
        [100, 'length', 'imperial', '39.4 in'],
        [21.5, 'percent', 'imperial', '21.5 %'],
    ])('%d of %s in %s units is %s', (value, quantity, units, expected) => {
        expect(formatQuantity(value, quantity, units)).toBe(expected);
    });

    test('a range is rounded inward', () => {
        expect(toDisplayRange({ min: 20, max: 400 }, 'mass', 'imperial')).toEqual({ min: 44.1, max: 881.8 });
    });
});

describe('input', () => {
    test('135 lb is still 135 lb after an unedited save in metric', () => {
        const storedValue = parseQuantity('135', 'mass', 'imperial');

        const savedValue = parseQuantity(
            toInputText(storedValue, 'mass', 'metric'),
            'mass',
            'metric',
            storedValue,
        );

        expect(formatQuantity(savedValue, 'mass', 'imperial')).toBe('135 lb');
    });

    test('the prefilled 132.3 lb is the stored 60 kg', () => {
        expect(parseQuantity('132.3', 'mass', 'imperial', 60)).toBe(60);
    });

    test('an empty field is null, whatever is stored', () => {
        expect(parseQuantity('', 'mass', 'metric', 60)).toBeNull();
    });
});

describe('round trips', () => {
    test('a typed value reads back as typed', () => {
        const anyText = fc.integer({ min: 0, max: 20_000 }).map(tenths => String(tenths / 10));
        const property = fc.property(anyText, anyQuantity, anyUnits, (text, quantity, units) => {
            expect(toInputText(parseQuantity(text, quantity, units), quantity, units)).toBe(text);
        });

        fc.assert(property, OPTIONS);
    });

    test('unedited saves in any units keep the stored value', () => {
        const anyValue = fc.double({ min: 0.1, max: 1000, noNaN: true });
        const property = fc.property(
            anyValue,
            anyQuantity,
            fc.array(anyUnits),
            (value, quantity, unitList) => {
                const saveUnedited = (storedValue, units) =>
                    parseQuantity(toInputText(storedValue, quantity, units), quantity, units, storedValue);
                expect(unitList.reduce(saveUnedited, value)).toBe(value);
            },
        );

        fc.assert(property, OPTIONS);
    });
});
