// Runs the real server with the demo data for a parent process, until the parent disconnects.
import { loadDemoData } from '../../dev/demo/index.js';
import { openSession } from '../../src/services/sessions.js';
import setUpTemplateDatabase from './templateDatabase.js';
import { startTestServer } from './testServer.js';

const dropTemplateDatabase = await setUpTemplateDatabase();
const server = await startTestServer();
const { nora, theo } = await loadDemoData(server.context);

const signIn = async user => ({ ...(await openSession(server.context, user.id)), userId: user.id });

process.once('disconnect', async () => {
    await server.stop();
    await dropTemplateDatabase();
});
process.send({ url: server.url, tokensByRole: { client: await signIn(nora), coach: await signIn(theo) } });
