import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { insertMessage, markMessagesOverdue, markMessagesRead } from '../../../src/models/messages.js';
import { listUserThreads } from '../../../src/models/threads.js';
import { storeDrawing, TRAINING_CORNER_SVG } from '../socialImages.js';

const HOUR = 60;
const DAY = 24 * HOUR;

// A message is [sender, minutes ago, text, { isUnread, svg }].
const MESSAGES_BY_CLIENT = {
    nora: [
        ['theo', 8 * DAY, 'Great week, Nora. Every session done.'],
        ['nora', 8 * DAY - 20, 'Thank you! The lunges are finally getting easier.'],
        ['nora', 2 * DAY, 'Is it fine to train the day after a long walk?'],
        ['theo', 2 * DAY - 12, 'Absolutely. Walking counts as recovery. Just drink plenty of water.'],
        ['theo', 3 * HOUR, 'Legs next. If 18 kg feels smooth, try 20 on your last set.'],
        ['nora', 14, 'Got all 10 reps at 20 kg!', { svg: TRAINING_CORNER_SVG }],
        ['theo', 12, 'That’s a new best, Nora. How did your knees feel?'],
        ['nora', 10, 'No pain at all. The last two were slow, but I kept my depth.'],
        ['theo', 8, 'Perfect. Stay at 20 kg next time.', { isUnread: true }],
    ],
    priya: [
        ['theo', DAY + HOUR, 'How are the morning sessions going?'],
        [
            'priya',
            50,
            'Much better than evenings. Can I swap Friday for Saturday this week?',
            { isUnread: true },
        ],
    ],
    suki: [
        ['suki', 5 * HOUR, 'Held the plank for 55 seconds today'],
        ['theo', 4 * HOUR, 'A full minute is close. Keep breathing through it.'],
    ],
    oskar: [
        [
            'oskar',
            DAY + 2 * HOUR,
            'Travelling next week with only a band. What should I do?',
            { isUnread: true },
        ],
    ],
    jonas: [
        ['jonas', 3 * DAY, 'Work is hectic, I missed two sessions.'],
        ['theo', 3 * DAY - 30, 'No stress. Try the short version of the next one.'],
    ],
    milo: [
        ['milo', 9 * DAY, 'My wrist still hurts in push-ups.'],
        ['theo', 9 * DAY - 45, 'Leave them out for now. I’ll swap them in your plan.'],
        ['theo', 4 * DAY, 'Checking in, Milo. How is the wrist?', { isUnread: true }],
    ],
};

export const addDemoData = async (context, { users }) => {
    const { pool, clock } = context;
    const getPastTime = minuteCount => new Date(clock.now() - minuteCount * MILLISECONDS_PER_MINUTE);

    for (const [clientName, messages] of Object.entries(MESSAGES_BY_CLIENT)) {
        const [{ id: threadId }] = await listUserThreads(pool, users[clientName].id);
        for (const [senderName, minuteCount, text, { isUnread, svg } = {}] of messages) {
            const sender = users[senderName];
            const message = await insertMessage(pool, {
                threadId,
                senderId: sender.id,
                clientId: randomUUID(),
                text,
                imageKey: svg && (await storeDrawing(context, sender, svg)),
                sentAt: getPastTime(minuteCount),
            });
            if (!isUnread) {
                await markMessagesRead(pool, { ...message, readAt: getPastTime(minuteCount - 1) });
            }
        }
    }
    // Demo messages cause no email.
    await markMessagesOverdue(pool, getPastTime(0));
};
