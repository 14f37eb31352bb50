// Decides who may read or write whose records: a user their own, and a coach those of current clients.
import { assertFound, createNotFoundError } from '../errors.js';
import { listConnections } from '../models/coachConnections.js';
import { findUser } from '../models/users.js';

const canAccessUser = async (database, caller, userId) =>
    userId === caller.id || (await listConnections(database, caller.id, [userId])).length > 0;

/** Returns the user whose records the request concerns: the caller, or one of the caller's clients. */
export const getSubject = async (database, caller, userId = caller.id) => {
    if (userId === caller.id) {
        return caller;
    }
    const user = await findUser(database, userId);
    return assertFound(user?.coachId === caller.id && user, 'User', userId);
};

/** Returns the coach's connection to each of `clientIds`, or throws a 404 if one is not a client. */
export const getClientConnections = async (database, coach, clientIds) => {
    const connections = await listConnections(database, coach.id, clientIds);
    const unknownId = clientIds.find(id => !connections.some(connection => connection.clientId === id));
    if (unknownId) {
        throw createNotFoundError('Client', unknownId);
    }
    return connections;
};

/** Returns a record of `table` that belongs to the caller. */
export const getOwnRecord = async (database, caller, table, id) => {
    const record = await table.find(database, id);
    return assertFound(record?.userId === caller.id && record, `${table.name} record`, id);
};

/** Returns a record of `table` that belongs to the caller or to one of the caller's clients. */
export const getAccessibleRecord = async (database, caller, table, id) => {
    const record = await table.find(database, id);
    const isAccessible = record && (await canAccessUser(database, caller, record.userId));
    return assertFound(isAccessible && record, `${table.name} record`, id);
};
