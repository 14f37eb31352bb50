import { expect, onTestFinished, test } from 'vitest';
import { startProductionServer } from './support/productionServer.js';
import { setUpServer } from './support/setUpServer.js';
import { startSmtpServer } from './support/smtpServer.js';

const server = await setUpServer();

const startServerProcess = async smtpUrl => {
    const serverProcess = await startProductionServer(server, { smtpUrl });
    onTestFinished(() => serverProcess.stop());
};

const countQueuedJobs = async () => (await server.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;

test('two server processes run each job once', async () => {
    const { lines, smtpUrl } = await startSmtpServer();
    await Promise.all([startServerProcess(smtpUrl), startServerProcess(smtpUrl)]);
    const clients = await Promise.all(Array.from({ length: 20 }, () => server.createClient()));

    await Promise.all(clients.map(({ email }) => server.anonymous.post('/auth/password-resets', { email })));
    await expect.poll(countQueuedJobs, { timeout: 30_000 }).toBe(0);

    expect(lines.filter(line => line.startsWith('RCPT TO:')).sort()).toEqual(
        clients.map(({ email }) => `RCPT TO:<${email}>`).sort(),
    );
});
