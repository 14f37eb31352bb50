import { FIXTURES, PRIVATE_TEXT } from './fixtures.js';

const createUsers = async server => {
    const [ownCoach, otherCoach] = await Promise.all([server.createCoach(), server.createCoach()]);
    const [owner, otherClient] = await Promise.all([
        server.createClient({ coach: ownCoach, displayName: PRIVATE_TEXT, injuries: PRIVATE_TEXT }),
        server.createClient({ coach: ownCoach }),
    ]);
    return { owner, ownCoach, otherClient, otherCoach };
};

/** Stores each fixture's record in `scenario` under its name. `index` makes repeated records distinct. */
export const addFixtures = async (scenario, fixtureNames, index = 0) => {
    for (const name of fixtureNames) {
        scenario[name] = await FIXTURES[name](scenario, index);
    }
};

/** Returns `{ server, today }` with the users, by default new ones, and the records of a case. */
export const createScenario = async (server, { fixtures = [] }, users) => {
    const scenario = { server, today: server.getToday(), ...(users ?? (await createUsers(server))) };
    await addFixtures(scenario, fixtures);
    return scenario;
};

export const buildRequest = ({ pathId, params, query, body, file }, scenario) => ({
    params: pathId ? { id: scenario[pathId].id } : (params?.(scenario) ?? {}),
    query: query?.(scenario) ?? {},
    body: body?.(scenario),
    file: file?.(scenario),
});
