import sql from 'sql-template-tag';
import { queryRow } from './database.js';

export const hasSession = async (database, id) =>
    Boolean(await queryRow(database, sql`SELECT id FROM sessions WHERE id = ${id}`));
