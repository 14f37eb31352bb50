import { fork } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import { collectionsByName } from '../../src/store/features';

/** Runs dev/fakeApi for the calling test file, and returns the functions that control it. */
export const setUpFakeApi = () => {
    let child;
    const sendControl = async (path, body) => (await axios.post(`${api.url}/control/${path}`, body)).data;

    const api = {
        url: null,
        /** `collections` holds arrays by collection name, and `values` further snapshot properties. */
        reset: ({ user, collections = {}, values = {} }) =>
            sendControl('reset', {
                user,
                collections,
                values,
                snapshotCollectionNames: Object.keys(collectionsByName),
            }),
        /** `stub` is `{ status, body, times, isResponseLost }`; by default it answers every matching request. */
        stubResponse: (method, path, stub) =>
            sendControl('stubs', { method, path, status: 200, times: 1e9, ...stub }),
        expireAccessToken: () => sendControl('expire-token'),
        /** Returns `{ user, collections, requests }`. */
        getState: async () => (await axios.get(`${api.url}/control/state`)).data,
    };

    beforeAll(async () => {
        child = fork(require.resolve('../../dev/fakeApi/server'), { execArgv: [] });
        const [{ port }] = await once(child, 'message');
        api.url = `http://127.0.0.1:${port}`;
    });
    afterAll(() => child.disconnect());
    return api;
};
