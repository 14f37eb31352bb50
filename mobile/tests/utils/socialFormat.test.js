import { formatPreview } from '../../src/utils/chatFormat';
import { formatPostTime } from '../../src/utils/communityFormat';
import { buildMessage, buildThread } from '../support/chat';

describe('formatPreview', () => {
    const lastMessage = buildMessage(1, { text: 'How did\nit go?' });
    const options = { userId: 'client', draft: '' };

    test('shows the last message on one line', () => {
        expect(formatPreview(buildThread({ lastMessage }), options)).toBe('How did it go?');
    });

    test('shows a queued photo in place of the last message', () => {
        const queuedMessage = { text: '', file: { name: 'photo.jpg' } };

        expect(formatPreview(buildThread({ lastMessage }), { ...options, queuedMessage })).toBe('You: Photo');
    });

    test.each([
        [0, 'Draft: Well'],
        [1, 'How did it go?'],
    ])('with a draft and %i unread shows "%s"', (unreadCount, expectedPreview) => {
        const thread = buildThread({ lastMessage, unreadCount });

        expect(formatPreview(thread, { ...options, draft: 'Well' })).toBe(expectedPreview);
    });
});

test.each([
    ['2026-06-04T12:00:00Z', '6 days ago'],
    ['2026-06-03T12:00:00Z', '3 Jun'],
    ['2025-06-03T12:00:00Z', '3 Jun 2025'],
])('on 10 June 2026, formatPostTime shows %s as "%s"', (timestamp, expectedText) => {
    const clock = { now: Date.parse('2026-06-10T12:00:00Z'), today: '2026-06-10', timezone: 'UTC' };

    expect(formatPostTime(timestamp, clock)).toBe(expectedText);
});
