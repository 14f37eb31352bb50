import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { allowPreviewOrigin } from '../../dev/allowPreviewOrigin.js';
import { createUser } from '../../dev/createUser.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databaseServer.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { runDueJobs } from '../../src/jobRunner.js';
import { createLogger } from '../../src/logger.js';
import { createMediaStore } from '../../src/mediaStore.js';
import { createPool } from '../../src/models/database.js';
import { startServer } from '../../src/server.js';
import { hashPassword } from '../../src/services/accounts.js';
import { getToday } from '../../src/services/records.js';
import { generateToken } from '../../src/services/secrets.js';
import { openSession } from '../../src/services/sessions.js';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);

/** Runs at the speed of the system clock, from an adjustable offset. */
const createTestClock = () => {
    let offset = 0;
    return {
        now: () => Date.now() + offset,
        advance: milliseconds => (offset += milliseconds),
        setTime: timestamp => (offset = new Date(timestamp).getTime() - Date.now()),
        reset: () => (offset = 0),
    };
};

/** Returns `get`, `post`, `put`, `patch` and `delete`, each taking a path and a body. */
export const createApiCaller = (url, getAccessToken) => {
    const callApi = method => async (requestPath, body) => {
        const request = supertest(url)[method](requestPath);
        if (getAccessToken) {
            request.auth(await getAccessToken(), { type: 'bearer' });
        }
        return request.send(body);
    };
    return Object.fromEntries(
        ['get', 'post', 'put', 'patch', 'delete'].map(method => [method, callApi(method)]),
    );
};

/** Starts the real server on its own database, media directory and port. */
export const startTestServer = async ({ logger = createLogger('error') } = {}) => {
    const databaseName = `matside_test_${randomUUID().slice(0, 8)}`;
    await createDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);
    const config = {
        databaseUrl: getDatabaseUrl(databaseName),
        host: '127.0.0.1',
        port: 0,
        mediaDirectory: await mkdtemp(path.join(tmpdir(), 'matside-media-')),
        mediaSigningSecret: generateToken(),
        trustedProxyCount: 0,
        shouldValidateResponses: true,
    };
    const pool = createPool(config.databaseUrl, logger);
    const clock = createTestClock();
    const mailer = createFakeMailer();
    const mediaStore = createMediaStore(config.mediaDirectory);
    const server = await startServer({ config, logger, pool, clock, mailer, mediaStore }, allowPreviewOrigin);
    const { context } = server;
    const url = `http://${config.host}:${server.port}`;

    /** Adds API methods to a user. Each call opens a session, so moving the clock expires none. */
    const actAs = user => {
        const getAccessToken = async () => (await openSession(context, user.id)).accessToken;
        return { ...user, ...createApiCaller(url, getAccessToken), getAccessToken };
    };

    const createActor = async profile =>
        actAs(await createUser(pool, { email: `${randomUUID()}@example.com`, passwordHash, ...profile }));

    return {
        url,
        context,
        pool,
        clock,
        mailer,
        actAs,
        anonymous: createApiCaller(url),
        createClient: ({ coach, ...profile } = {}) =>
            createActor({ displayName: 'Nora', coachId: coach?.id, ...profile }),
        createCoach: profile => createActor({ displayName: 'Theo', role: 'coach', ...profile }),
        getToday: (timezone = 'UTC') => getToday(context, { timezone }),
        runDueJobs: () => runDueJobs(context),
        stop: async () => {
            const stopping = server.stop();
            server.httpServer.closeAllConnections();
            await stopping;
            await pool.end();
            await dropDatabase(databaseName);
            await rm(config.mediaDirectory, { recursive: true });
        },
    };
};
