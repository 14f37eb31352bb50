import { expect, test } from 'vitest';
import { addDays, countDaysBetween, getWeekStart } from '../src/dates.js';

test('adding days crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count is negative when the end precedes the start', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});

test.each(['2027-01-04', '2027-01-07', '2027-01-10'])('the week of %s starts on Monday 4 January', date => {
    expect(getWeekStart(date)).toBe('2027-01-04');
});
