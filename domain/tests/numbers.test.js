import { describe, expect, test } from 'vitest';
import { formatNumber, parseDecimal, parseInteger } from '../src/numbers.js';

describe('parseDecimal', () => {
    test.each([
        ['72,4', 72.4],
        ['72.4', 72.4],
        ['12,5', 12.5],
        [' 80 ', 80],
        ['72,', 72],
        ['.5', 0.5],
        ['٧٢٫٤', 72.4],
        ['７２', 72],
    ])('reads %j as %d', (text, expected) => {
        expect(parseDecimal(text)).toBe(expected);
    });

    test.each(['7,2,4', '1,200.5', '1e3', '0x10', 'Infinity', '72 kg', ','])('rejects %j', text => {
        expect(parseDecimal(text)).toBeNaN();
    });

    test('reads blank text as null', () => {
        expect(parseDecimal('  ')).toBeNull();
    });
});

describe('parseInteger', () => {
    test.each(['1200', '1,200', '1.200', '1 200'])('reads %j as 1200', text => {
        expect(parseInteger(text)).toBe(1200);
    });

    test.each(['12,5', '1,20', '0.200', '1,2,3'])('rejects %j', text => {
        expect(parseInteger(text)).toBeNaN();
    });
});

describe('formatNumber', () => {
    test.each([
        [1234567, 0, '1,234,567'],
        [68.4, 2, '68.4'],
        [1234.567, 2, '1,234.57'],
        [-0.01, 1, '0'],
    ])('formats %d with %d decimals as %s', (value, decimalCount, expected) => {
        expect(formatNumber(value, decimalCount)).toBe(expected);
    });
});
