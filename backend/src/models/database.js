import pg from 'pg';
import sql from 'sql-template-tag';
import { toCamelCase } from './columns.js';

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export const createPool = (connectionString, logger) => {
    const pool = new pg.Pool({ connectionString, types, max: 12, connectionTimeoutMillis: 10_000 });
    // Without these listeners, a dropped connection ends the process.
    const logError = err => logger.warn({ err }, 'Database connection failed');
    pool.on('error', logError);
    pool.on('connect', client => client.on('error', logError));
    return pool;
};

// `{ name, keys }`: the name under which a statement is prepared, and the keys of its rows.
const statementsByText = new Map();

const getStatement = text => {
    if (!statementsByText.has(text)) {
        statementsByText.set(text, { name: `matside_${statementsByText.size}`, keys: null });
    }
    return statementsByText.get(text);
};

/**
 * Runs an `sql` template as a prepared statement and returns its rows with camelCase keys.
 * Pass a list as one array parameter, so that the number of distinct statements stays bounded.
 * @param database A pool, or the client of a transaction.
 */
export const queryRows = async (database, { text, values }) => {
    const statement = getStatement(text);
    const { fields, rows } = await database.query({ name: statement.name, text, values, rowMode: 'array' });
    const keys = (statement.keys ??= fields.map(field => toCamelCase(field.name)));
    return rows.map(row => {
        const record = {};
        keys.forEach((key, index) => (record[key] = row[index]));
        return record;
    });
};

export const queryRow = async (database, statement) => (await queryRows(database, statement))[0] ?? null;

export const withTransaction = async (pool, runStatements) => {
    const client = await pool.connect();
    try {
        await client.query('BEGIN');
        const result = await runStatements(client);
        await client.query('COMMIT');
        return result;
    } catch (error) {
        await client.query('ROLLBACK');
        throw error;
    } finally {
        client.release();
    }
};

/** Serializes the transactions that derive data (bests, badges, schedule) for `userIds`. */
export const lockUsers = (database, userIds) =>
    queryRows(database, sql`SELECT id FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);

export const withUserTransaction = (pool, userId, runStatements) =>
    withTransaction(pool, async database => {
        await lockUsers(database, [userId]);
        return runStatements(database);
    });

export const pingDatabase = pool => pool.query('SELECT 1');
