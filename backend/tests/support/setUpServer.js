import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer.js';

/** Starts a server for the calling test file. Tests stay independent by creating their own users. */
export const setUpServer = async options => {
    const server = await startTestServer(options);
    afterEach(() => server.clock.reset());
    afterAll(() => server.stop());
    return server;
};
