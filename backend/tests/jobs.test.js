import { expect, onTestFinished, test } from 'vitest';
import { startJobRunner } from '../src/jobRunner.js';
import { createPool } from '../src/models/database.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

/** Runners share nothing but the database, as those of two processes would. */
const startRunner = () => {
    const { config, logger } = server.context;
    const pool = createPool(config.databaseUrl, logger);
    const runner = startJobRunner({ ...server.context, pool });
    onTestFinished(async () => {
        await runner.stop();
        await pool.end();
    });
};

const countQueuedJobs = async () => (await server.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;

test('two job runners run each job once', async () => {
    startRunner();
    startRunner();
    const clients = await Promise.all(Array.from({ length: 20 }, () => server.createClient()));

    await Promise.all(clients.map(({ email }) => server.anonymous.post('/auth/password-resets', { email })));
    await expect.poll(countQueuedJobs, { timeout: 30_000 }).toBe(0);

    expect(server.mailer.sentMessages.map(message => message.to).sort()).toEqual(
        clients.map(client => client.email).sort(),
    );
});
