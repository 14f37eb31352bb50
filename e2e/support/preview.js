import { createRequire } from 'node:module';
import { openSession } from '../../backend/src/services/sessions.js';

// Playwright's ES module loader cannot import a CommonJS module that loads Express.
export const { createBuildServer } = createRequire(import.meta.url)('../../mobile/dev/preview/pageServer.js');

/** Returns the browser storage of a phone on which `user` has signed in. */
export const buildSignedInStorage = async (server, origin, user) => {
    const tokens = { ...(await openSession(server.context, user.id)), userId: user.id };
    return {
        cookies: [],
        origins: [{ origin, localStorage: [{ name: 'fakes/tokens', value: JSON.stringify(tokens) }] }],
    };
};
