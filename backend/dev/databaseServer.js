// Creates and drops databases on the PostgreSQL server that DATABASE_URL names.
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export const devDatabaseName = decodeURIComponent(new URL(serverUrl).pathname.slice(1)) || 'matside_dev';

export const getDatabaseUrl = databaseName =>
    Object.assign(new URL(serverUrl), { pathname: databaseName }).href;

const queryServer = async (text, values) => {
    const client = new pg.Client({
        connectionString: getDatabaseUrl('postgres'),
        connectionTimeoutMillis: 10_000,
    });
    await client.connect().catch(cause => {
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
                'Start it, or set DATABASE_URL, as in postgres://user:password@127.0.0.1:5432.',
        );
    });
    return client.query(text, values).finally(() => client.end());
};

export const hasDatabase = async name =>
    (await queryServer('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount > 0;

export const createDatabase = (name, templateName = 'template0') =>
    queryServer(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );

export const dropDatabase = name =>
    queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
