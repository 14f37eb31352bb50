import { expect, test } from 'vitest';
import {
    getScheduledItemId,
    getUnloggedStatus,
    pauseItems,
    resumeItems,
    shiftRemainingItems,
} from '../src/schedule.js';

const buildItem = (day, fields) => ({ date: `2026-06-${day}`, time: '18:00', status: 'pending', ...fields });

test('the item ids of the longest plan are distinct from each other and from the enrollment id', () => {
    const enrollmentId = '11111111-2222-4333-8444-55555555fff0';

    const ids = Array.from({ length: 364 }, (_, dayIndex) => getScheduledItemId(enrollmentId, dayIndex));

    expect(new Set([enrollmentId, ...ids]).size).toBe(365);
});

test('an overdue item of a paused plan stays pending', () => {
    const conditions = { now: Date.parse('2026-07-01'), timezone: 'UTC', isPaused: true };

    expect(getUnloggedStatus(buildItem(10), conditions)).toBe('pending');
});

test('a pause gives the same statuses whether or not misses were recorded before it arrived', () => {
    const days = [10, 11, 14];

    const promptPause = pauseItems(
        days.map(day => buildItem(day)),
        '2026-06-12',
    );
    const latePause = pauseItems(
        days.map(day => buildItem(day, { status: 'missed' })),
        '2026-06-12',
    );

    expect(latePause).toEqual(promptPause);
});

test('a resume dated before its pause moves nothing', () => {
    expect(resumeItems([buildItem(14)], '2026-06-12', '2026-06-11')).toEqual([buildItem(14)]);
});

test('a shift leaves out earlier, done and skipped items', () => {
    const anchorItem = buildItem(12);
    const items = [
        buildItem(10),
        anchorItem,
        buildItem(14, { status: 'done' }),
        buildItem(16, { isSkipped: true }),
        buildItem(18),
    ];

    expect(shiftRemainingItems(items, anchorItem, '2026-06-13')).toEqual([buildItem(13), buildItem(19)]);
});
