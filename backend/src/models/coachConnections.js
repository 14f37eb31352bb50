import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';

export const insertConnection = (database, { clientId, coachId }) =>
    queryRow(
        database,
        sql`INSERT INTO coach_connections (client_id, coach_id) VALUES (${clientId}, ${coachId}) RETURNING id`,
    );

export const deleteConnection = (database, { clientId, coachId }) =>
    queryRow(
        database,
        sql`DELETE FROM coach_connections WHERE client_id = ${clientId} AND coach_id = ${coachId} RETURNING id`,
    );

/** Returns the connections of `coachId` to those of `clientIds` who are that coach's clients. */
export const listConnections = (database, coachId, clientIds) =>
    queryRows(
        database,
        sql`SELECT id, client_id, coach_id FROM coach_connections
            WHERE coach_id = ${coachId} AND client_id = ANY (${clientIds})`,
    );

export const listAllClientIds = async (database, coachId) => {
    const rows = await queryRows(
        database,
        sql`SELECT client_id FROM coach_connections WHERE coach_id = ${coachId}`,
    );
    return rows.map(row => row.clientId);
};
