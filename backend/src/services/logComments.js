import { validateLogComment } from '@matside/domain/coaching';
import { assertFound, assertValid, createConflictError } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { listCommentsOfLog, logCommentTable } from '../models/logComments.js';
import { logTable } from '../models/logs.js';
import { findUser } from '../models/users.js';
import { createNotifications } from './notifications.js';
import { consumeRateLimit } from './rateLimits.js';
import { insertOnce, notifyParticipants } from './records.js';

const isParticipant = (user, client) => [client?.id, client?.coachId].includes(user.id);

/** Reads access and the connection from one row, so that a change of coach cannot separate them. */
const getLogAndClient = async (database, caller, logId) => {
    const log = await logTable.find(database, logId);
    const client = log && (await findUser(database, log.userId));
    assertFound(isParticipant(caller, client), 'Log', logId);
    return { log, client };
};

export const listVisibleComments = async ({ pool }, caller, logId) => {
    const { client } = await getLogAndClient(pool, caller, logId);
    return listCommentsOfLog(pool, logId, client.id === caller.id ? null : client.coachConnectionId);
};

const insertComment = async (database, author, { logId, ...fields }) => {
    const { log, client } = await getLogAndClient(database, author, logId);
    if (!client.coachId) {
        const detail = `User ${client.id} has coachId=null`;
        throw createConflictError('no_coach', detail, 'Connect with a coach to comment on a workout.');
    }
    const { record, isNew } = await insertOnce(database, logCommentTable, {
        ...fields,
        logId,
        userId: author.id,
        connectionId: client.coachConnectionId,
    });
    if (isNew) {
        await createNotifications(database, [
            {
                userId: author.id === client.id ? client.coachId : client.id,
                clientId: client.id,
                kind: 'logComment',
                subjectId: logId,
                subjectTitle: log.title,
                text: record.text,
                commentId: record.id,
            },
        ]);
    }
    return record;
};

export const commentOnLog = async (context, author, logId, input) => {
    const { client } = await getLogAndClient(context.pool, author, logId);
    assertValid(validateLogComment(input), input);
    await consumeRateLimit(context, 'messagesAndPosts', author.id);
    const comment = await withUserTransaction(context.pool, client.id, database =>
        insertComment(database, author, { id: input.id, logId, text: input.text.trim() }),
    );
    notifyParticipants(context, author, client);
    return comment;
};

/** Deletes a comment of the caller on a log that the caller can still read. */
export const removeLogComment = async (context, author, id) => {
    const comment = await logCommentTable.find(context.pool, id);
    if (comment) {
        const log = await logTable.find(context.pool, comment.logId);
        const client = log && (await findUser(context.pool, log.userId));
        assertFound(comment.userId === author.id && isParticipant(author, client), 'Comment', id);
        await logCommentTable.remove(context.pool, comment);
        notifyParticipants(context, author, client);
    }
};
