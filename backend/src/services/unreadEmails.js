import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { withTransaction } from '../models/database.js';
import { enqueueJobs } from '../models/jobs.js';
import { markMessagesOverdue } from '../models/messages.js';
import { findThread } from '../models/threads.js';
import { findUser } from '../models/users.js';

const EMAIL_DELAY_MILLISECONDS = 15 * MILLISECONDS_PER_MINUTE;

/** Queues one email per thread and recipient. No other follows until the recipient has read the thread. */
export const queueUnreadEmails = ({ pool, clock }) =>
    withTransaction(pool, async database => {
        const cutoff = new Date(clock.now() - EMAIL_DELAY_MILLISECONDS);
        await enqueueJobs(database, 'sendUnreadEmail', await markMessagesOverdue(database, cutoff));
    });

/** The email holds none of the message's content. */
export const sendUnreadEmail = async ({ pool, mailer }, { threadId, recipientId }) => {
    const recipient = await findUser(pool, recipientId);
    const thread = await findThread(pool, recipientId, threadId);
    if (recipient?.hasMessageEmails && thread?.unreadCount > 0) {
        await mailer.sendMail({
            to: recipient.email,
            subject: `${thread.partnerName} sent you a message on Matside`,
            text:
                `You have an unread message from ${thread.partnerName}. Open Matside to read it and reply.\n\n` +
                'You can turn these emails off in Settings.',
        });
    }
};
