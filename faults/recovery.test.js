import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { migrateDatabase } from '../backend/database/migrate.js';
import { createUser } from '../backend/dev/createUser.js';
import { createLogger } from '../backend/src/logger.js';
import { createPool, lockUsers } from '../backend/src/models/database.js';
import { enqueueJob } from '../backend/src/models/jobs.js';
import { generateToken } from '../backend/src/services/secrets.js';
import { openSession } from '../backend/src/services/sessions.js';
import { startProductionServer } from '../backend/tests/support/productionServer.js';
import { createApiCaller } from '../backend/tests/support/testServer.js';
import { buildLog } from '../backend/tests/support/training.js';
import { findFreePort, startPostgresCluster } from './support/postgresCluster.js';

const WRITER_COUNT = 8;
const WRITES_PER_PHASE = 100;
const MAX_ATTEMPTS_PER_WRITER = 5000;

const logger = createLogger('silent');
const cluster = await startPostgresCluster();
await migrateDatabase(cluster.databaseUrl, logger);
const pool = createPool(cluster.databaseUrl, logger);
const port = await findFreePort();
const config = {
    databaseUrl: cluster.databaseUrl,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'matside-media-')),
    mediaSigningSecret: generateToken(),
};

let server;
const startServer = async () => {
    server = await startProductionServer({ context: { config } }, { port });
};

beforeEach(startServer);
afterEach(() => server.stop());
afterAll(async () => {
    await pool.end();
    await cluster.remove();
    await rm(config.mediaDirectory, { recursive: true });
});

const createTestUser = () =>
    createUser(pool, { email: `${randomUUID()}@example.com`, passwordHash: '', displayName: 'Nora' });

/** Runs `causeFault` amid concurrent writes, and returns the acknowledged ids once writes succeed again. */
const writeThroughFault = async causeFault => {
    const { accessToken } = await openSession({ pool, clock: Date }, (await createTestUser()).id);
    const client = createApiCaller(server.url, () => accessToken);
    const acknowledgedIds = [];
    let isWriting = true;

    const writeLogs = async () => {
        for (let attempt = 0; isWriting && attempt < MAX_ATTEMPTS_PER_WRITER; attempt++) {
            const response = await client.post('/logs', buildLog()).catch(() => null);
            await (response?.ok ? acknowledgedIds.push(response.body.id) : sleep(50));
        }
    };
    const waitForMoreWrites = () =>
        expect.poll(() => acknowledgedIds.length).toBeGreaterThan(acknowledgedIds.length + WRITES_PER_PHASE);

    const writers = Array.from({ length: WRITER_COUNT }, writeLogs);
    try {
        await waitForMoreWrites();
        await causeFault();
        await waitForMoreWrites();
    } finally {
        isWriting = false;
        await Promise.all(writers);
    }
    return acknowledgedIds;
};

const countStoredLogs = async ids =>
    (await pool.query('SELECT FROM logs WHERE id = ANY ($1)', [ids])).rowCount;

const crashDatabase = async () => {
    await cluster.crash();
    await cluster.start();
};

test('every acknowledged write survives the server being killed', async () => {
    const ids = await writeThroughFault(async () => {
        await server.stop('SIGKILL');
        await startServer();
    });

    expect(await countStoredLogs(ids)).toBe(ids.length);
});

test('every acknowledged write survives a database crash, and the server recovers unaided', async () => {
    const ids = await writeThroughFault(crashDatabase);

    expect(await countStoredLogs(ids)).toBe(ids.length);
});

const createDeletedUser = async () => {
    const user = await createTestUser();
    await pool.query('UPDATE users SET deleted_at = now() WHERE id = $1', [user.id]);
    return user;
};

const countRows = async (text, values) => (await pool.query(text, values)).rowCount;

/** Fails as soon as the server's process has ended. */
const waitForPurge = async user => {
    const isWaiting = async () =>
        server.isRunning() && (await countRows('SELECT FROM users WHERE id = $1', [user.id])) > 0;
    await expect.poll(isWaiting).toBe(false);
    expect(server.isRunning()).toBe(true);
};

test('jobs run again after a database crash', async () => {
    await crashDatabase();
    const user = await createDeletedUser();

    await enqueueJob(pool, 'purgeUser', { userId: user.id });

    await waitForPurge(user);
});

test('a job that a database crash interrupts runs again, and the server keeps running', async () => {
    const user = await createDeletedUser();
    const blocker = await pool.connect();
    await blocker.query('BEGIN');
    await lockUsers(blocker, [user.id]);
    await enqueueJob(pool, 'purgeUser', { userId: user.id });
    await expect.poll(() => countRows('SELECT FROM pg_locks WHERE NOT granted')).toBe(1);

    await crashDatabase();
    blocker.release(true);

    await waitForPurge(user);
});

test('a server that starts while the database is down serves and runs jobs once it is up', async () => {
    await server.stop();
    await cluster.crash();
    await startServer();
    await cluster.start();
    const user = await createDeletedUser();

    await enqueueJob(pool, 'purgeUser', { userId: user.id });

    await waitForPurge(user);
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
