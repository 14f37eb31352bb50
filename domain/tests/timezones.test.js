import { expect, test } from 'vitest';
import { isValidTimezone, toLocalDateTime, toTimestamp } from '../src/timezones.js';

const toIsoTimestamp = (date, time, timezone) =>
    new Date(toTimestamp({ date, time }, timezone)).toISOString();

test('an instant after midnight in UTC is the evening before in New York', () => {
    expect(toLocalDateTime('2026-01-15T01:25:00Z', 'America/New_York')).toEqual({
        date: '2026-01-14',
        time: '20:25',
    });
});

test('midnight is 00:00', () => {
    expect(toLocalDateTime('2026-01-15T00:00:00Z', 'UTC').time).toBe('00:00');
});

test('a zone with a fractional offset converts exactly', () => {
    expect(toIsoTimestamp('2026-06-10', '18:00', 'Asia/Kathmandu')).toBe('2026-06-10T12:15:00.000Z');
});

test('a time inside a DST gap moves forward', () => {
    const timestamp = toTimestamp({ date: '2026-03-08', time: '02:30' }, 'America/New_York');

    expect(toLocalDateTime(timestamp, 'America/New_York').time).toBe('03:30');
});

test('a time that occurs twice is its second occurrence', () => {
    expect(toIsoTimestamp('2026-11-01', '01:30', 'America/New_York')).toBe('2026-11-01T06:30:00.000Z');
});

test.each(['UTC', 'America/Argentina/Buenos_Aires', 'America/Port-au-Prince', 'Etc/GMT+5'])(
    '%s is a valid zone',
    name => {
        expect(isValidTimezone(name)).toBe(true);
    },
);

test.each(['+05:00', 'PST', 'Europe/Atlantis', ''])('"%s" is not a valid zone', name => {
    expect(isValidTimezone(name)).toBe(false);
});
