import { insertNotifications } from '../models/notifications.js';

const MAX_EXCERPT_LENGTH = 140;

/**
 * @typedef {object} NotificationInput
 * @property {string} userId The recipient.
 * @property {string} [clientId] The client that it concerns. Defaults to the recipient.
 * @property {string} kind A `NotificationKind` of the contract.
 * @property {string} subjectId The record that it links to.
 * @property {string} [subjectTitle]
 * @property {string} [text] What the sender wrote; its start is stored.
 * @property {string} [enrollmentId] Deleting this record deletes the notification; likewise the next two.
 * @property {string} [commentId]
 * @property {string} [badgeId]
 */

/**
 * Stores notifications between coaches and their clients in one statement. Call it in the transaction of
 * the change, and mark the recipients' snapshots stale afterwards.
 * @param {NotificationInput[]} notifications
 */
export const createNotifications = async (database, notifications) => {
    if (notifications.length > 0) {
        await insertNotifications(
            database,
            notifications.map(({ text = '', ...notification }) => ({
                clientId: notification.userId,
                subjectTitle: '',
                excerpt: [...text].slice(0, MAX_EXCERPT_LENGTH).join(''),
                ...notification,
            })),
        );
    }
};

/** Tells the client's coach about the personal best badges of one log, in one notification. */
export const notifyCoachOfBests = async (database, client, badges) => {
    if (client.coachId && badges.length > 0) {
        const [{ id: badgeId, logId }] = badges;
        await createNotifications(database, [
            { userId: client.coachId, clientId: client.id, kind: 'personalBest', subjectId: logId, badgeId },
        ]);
    }
};

export const notifyCoachOfConnection = (database, { clientId, coachId }) =>
    createNotifications(database, [
        { userId: coachId, clientId, kind: 'clientConnected', subjectId: clientId },
    ]);
