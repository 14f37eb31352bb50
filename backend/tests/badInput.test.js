import { beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from '../src/logger.js';
import { getMainCallerName, operations } from './operations/index.js';
import { applyMutation, createPicker, describeMutation, listMutations } from './operations/mutations.js';
import { buildRequest, createScenario } from './operations/scenario.js';
import { isSuccess, openTransport } from './operations/transport.js';
import { createImage, postFile } from './support/media.js';
import { setUpServer } from './support/setUpServer.js';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const DAMAGED_FILE_COUNT = 20;

const errorLines = [];
const server = await setUpServer({ logger: createLogger('error', { write: line => errorLines.push(line) }) });

beforeEach(() => {
    errorLines.length = 0;
});

const hasInput = ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema;

const openScenario = async operation => {
    const [operationCase] = operation.cases;
    const scenario = await createScenario(server, operationCase);
    const transport = await openTransport(server.url, scenario[getMainCallerName(operationCase)], operation);
    return { scenario, transport };
};

/** A rate limit would keep the remaining mutations from the service. */
const sendWithinRateLimits = async (transport, request) => {
    const response = await transport.send(request);
    if (response.status !== 429) {
        return response;
    }
    await server.pool.query('DELETE FROM rate_limits');
    return transport.send(request);
};

/** An accepted value must not break the responses that contain it. */
const listFailedReads = async ({ owner, ownCoach }) => {
    const responses = await Promise.all([owner.get('/snapshot'), ownCoach.get('/clients')]);
    return responses
        .filter(({ ok, status }) => !ok && status !== 401)
        .map(({ text }) => `later read: ${text}`);
};

const listFailures = async operation => {
    const [operationCase] = operation.cases;
    const failures = [];
    let { scenario, transport } = await openScenario(operation);
    for (const mutation of listMutations(
        operation,
        buildRequest(operationCase, scenario),
        createPicker(SEED),
    )) {
        const request = applyMutation(buildRequest(operationCase, scenario), mutation);
        const response = await sendWithinRateLimits(transport, request);
        if (response.status >= 500) {
            failures.push(`${describeMutation(mutation)}: ${response.status}`);
        }
        if (isSuccess(response) && operationCase.isSingleUse) {
            ({ scenario, transport } = await openScenario(operation));
        }
    }
    transport.close();
    return [...failures, ...(await listFailedReads(scenario))];
};

describe(`bad input with BAD_INPUT_SEED=${SEED} causes no server error`, () => {
    test.for(operations.filter(hasInput))('$name', async operation => {
        const failures = await listFailures(operation);

        expect({ failures, errorLines }).toEqual({ failures: [], errorLines: [] });
    });

    test.for(['jpeg', 'png', 'webp'])('uploadMedia with a damaged %s', async format => {
        const client = await server.createClient();
        const image = await createImage().toFormat(format).toBuffer();
        const pickItem = createPicker(SEED);
        const statuses = [];

        for (let index = 0; index < DAMAGED_FILE_COUNT; index++) {
            const offset = pickItem([...image.keys()]);
            const file =
                index % 2 === 0
                    ? image.subarray(0, offset)
                    : Buffer.from(image).fill(255, offset, offset + 1);
            statuses.push((await postFile(server, client, file)).status);
        }

        expect(statuses.filter(status => status >= 500)).toEqual([]);
        expect(errorLines).toEqual([]);
    });
});
