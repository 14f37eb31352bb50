import {
    applyReceipt,
    getContiguousEnd,
    getRefetchPosition,
    mergeMessages,
} from '../../src/store/chat/history';
import { buildMessageRows } from '../../src/utils/chatFormat';
import { buildMessage, COACH_ID } from '../support/chat';

const READ = { readAt: '2026-06-10T12:01:00.000Z' };

test('messages that arrive out of order or twice are listed once, in order', () => {
    const messages = mergeMessages([buildMessage(3)], [buildMessage(2), buildMessage(3), buildMessage(1)]);

    expect(messages.map(message => message.sequenceNumber)).toEqual([1, 2, 3]);
});

test('a late copy of a message does not clear its read state', () => {
    expect(mergeMessages([buildMessage(1, READ)], [buildMessage(1)])).toMatchObject([READ]);
});

test('a receipt marks the other member’s messages up to its sequence number', () => {
    const messages = [buildMessage(1), buildMessage(2, { senderId: 'reader' }), buildMessage(3)];

    const marked = applyReceipt(messages, { readerId: 'reader', sequenceNumber: 2, ...READ });

    expect(marked.map(message => message.readAt)).toEqual([READ.readAt, null, null]);
});

test('the contiguous end is the last message before a gap', () => {
    expect(getContiguousEnd([buildMessage(4), buildMessage(5), buildMessage(7)])).toBe(5);
});

test('a refetch starts before the first unread message', () => {
    expect(getRefetchPosition([buildMessage(4, READ), buildMessage(5), buildMessage(6)])).toBe(4);
});

test('a day separator follows the user’s time zone', () => {
    const messages = ['2026-06-10T03:00:00Z', '2026-06-10T05:00:00Z', '2026-06-10T05:01:00Z'].map(
        (sentAt, index) => buildMessage(index + 1, { sentAt }),
    );

    const rows = buildMessageRows(messages, {
        userId: COACH_ID,
        today: '2026-06-10',
        timezone: 'America/New_York',
    });

    expect(rows.map(row => row.dayLabel)).toEqual([null, 'Today', 'Yesterday']);
});
