import { fork } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';

const fetchDemoData = async ({ url, tokensByRole }) => {
    const fetchAs = async (role, path) =>
        (
            await axios.get(url + path, {
                headers: { Authorization: `Bearer ${tokensByRole[role].accessToken}` },
            })
        ).data;
    const fetchFirst = async (role, path) => (await fetchAs(role, path)).items[0];

    const snapshot = await fetchAs('client', '/snapshot');
    const community = await fetchFirst('client', '/communities');
    const enrollment = snapshot.enrollments.items.find(({ status }) => status === 'active');
    const log = await fetchFirst('client', '/logs?to=' + snapshot.logs.from);
    return {
        client: snapshot.user,
        enrollment,
        log,
        community,
        item: snapshot.scheduledItems.items.find(
            ({ status, kind }) => status === 'pending' && kind === 'workout',
        ),
        exerciseId: snapshot.personalBests.items[0].exerciseId,
        checkIn: snapshot.checkIns.items[0],
        habit: snapshot.habits.items[0],
        meal: snapshot.meals.items[0],
        goal: snapshot.goals.items[0],
        photo: await fetchFirst('client', '/photos'),
        post: await fetchFirst('client', `/communities/${community.id}/posts`),
    };
};

/** Runs the real server with the demo data for the calling test file. `data` holds sample records. */
export const setUpDemoServer = () => {
    const server = {};
    let child;

    beforeAll(async () => {
        child = fork(require.resolve('../../../backend/tests/support/demoServerProcess'), { execArgv: [] });
        Object.assign(server, (await once(child, 'message'))[0]);
        server.data = await fetchDemoData(server);
    });
    afterAll(async () => {
        child.disconnect();
        await once(child, 'exit');
    });
    return server;
};
