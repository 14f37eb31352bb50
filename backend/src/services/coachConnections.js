import { normalizeCode } from '@matside/domain/accounts';
import { createFieldError } from '../errors.js';
import { deleteConnection, insertConnection } from '../models/coachConnections.js';
import { withUserTransaction } from '../models/database.js';
import { deleteRetainedExercises, insertRetainedExercises } from '../models/retainedExercises.js';
import { findCoachByConnectCode, findUser, updateUserFields } from '../models/users.js';
import { generateConnectCode } from './coachInvites.js';
import { notifyCoachOfConnection } from './notifications.js';
import { limitFailures } from './rateLimits.js';

export const lookUpCoach = (context, userId, connectCode) =>
    limitFailures(context, { connectCode: userId }, async () => {
        const coach = await findCoachByConnectCode(context.pool, normalizeCode(connectCode));
        if (!coach) {
            throw createFieldError({
                code: 'invalid_connect_code',
                field: 'connectCode',
                detail: `connectCode=${JSON.stringify(connectCode)} belongs to no coach`,
                message: 'No coach has that code. Check it with your coach.',
            });
        }
        return coach;
    });

export const connectToCoach = async (context, userId, connectCode) => {
    const coach = await lookUpCoach(context, userId, connectCode);
    const connectedUser = await withUserTransaction(context.pool, userId, async database => {
        const user = await findUser(database, userId);
        if (user.coachId === coach.id) {
            return user;
        }
        if (user.coachId || user.role === 'coach') {
            throw createFieldError({
                status: 409,
                code: 'cannot_connect',
                field: 'connectCode',
                detail: `User ${userId} has role=${user.role} and coachId=${user.coachId}`,
                message: user.coachId
                    ? 'Disconnect from your current coach first.'
                    : 'A coach can’t have a coach.',
            });
        }
        const members = { clientId: userId, coachId: coach.id };
        await insertConnection(database, members);
        await deleteRetainedExercises(database, members);
        await notifyCoachOfConnection(database, members);
        return findUser(database, userId);
    });
    context.realtime.markSnapshotStale([userId, coach.id]);
    return connectedUser;
};

/** Foreign keys to the connection end everything that depends on it. */
export const endConnection = async ({ pool, realtime }, members) => {
    const wasConnected = await withUserTransaction(pool, members.clientId, async database => {
        const connection = await deleteConnection(database, members);
        if (connection) {
            await insertRetainedExercises(database, members);
        }
        return Boolean(connection);
    });
    if (wasConnected) {
        realtime.markSnapshotStale([members.clientId, members.coachId]);
    }
};

export const replaceConnectCode = ({ pool }, coachId) =>
    withUserTransaction(pool, coachId, async database =>
        updateUserFields(database, coachId, { connectCode: await generateConnectCode(database) }),
    );
