// Sends the request of an HTTP operation or of a socket event, and resolves to `{ status, text }`.
import { connectSocket } from '../support/social.js';

const RAW_JSON_PATTERN = /"<raw>(.*?)<\/raw>"/g;

/** Stands for JSON that `JSON.stringify` cannot produce. `text` has no quotes. */
export const toRawJson = text => `<raw>${text}</raw>`;

const serialize = value => JSON.stringify(value)?.replace(RAW_JSON_PATTERN, '$1');

const encodeValue = value =>
    encodeURIComponent((typeof value === 'object' ? serialize(value) : String(value)).toWellFormed());

const buildUrl = (origin, path, { params, query }) => {
    const pairs = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .flatMap(([name, value]) => [value].flat().map(item => `${name}=${encodeValue(item)}`));
    return `${origin}${path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]))}?${pairs.join('&')}`;
};

const buildForm = file => {
    const form = new FormData();
    form.set('file', new Blob([file]), 'upload');
    return form;
};

const sendHttpRequest = async (origin, accessToken, { method, path }, request) => {
    const { body, file } = request;
    const response = await fetch(buildUrl(origin, path, request), {
        method: method.toUpperCase(),
        headers: {
            ...(accessToken && { authorization: `Bearer ${accessToken}` }),
            ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: file ? buildForm(file) : serialize(body),
    });
    return { status: response.status, text: await response.text() };
};

// In Socket.IO's protocol, "21[…]" is an event with the id 1, and "31[…]" is its acknowledgement.
const emitEvent = ({ io: { engine } }, name, payload) =>
    new Promise((resolve, reject) => {
        const handleClose = reason => reject(new Error(`The socket closed during ${name}: ${reason}`));
        const handleMessage = packet => {
            if (packet.startsWith('31[')) {
                engine.off('message', handleMessage).off('close', handleClose);
                resolve({ status: JSON.parse(packet.slice(2))[0].error?.status ?? 200, text: packet });
            }
        };
        engine.on('message', handleMessage).on('close', handleClose);
        engine.send(`21${serialize([name, payload])}`);
    });

/** Returns `{ send(request), close() }` for one caller. `user` is undefined for an anonymous one. */
export const openTransport = async (origin, user, operation) => {
    const accessToken = await user?.getAccessToken();
    if (operation.method !== 'emit') {
        return { send: request => sendHttpRequest(origin, accessToken, operation, request), close: () => {} };
    }
    return connectSocket(origin, accessToken).then(
        socket => ({
            send: ({ body }) => emitEvent(socket, operation.name, body),
            close: () => socket.close(),
        }),
        ({ data }) => ({
            send: async () => ({ status: data.status, text: serialize(data) }),
            close: () => {},
        }),
    );
};

export const sendRequest = async (origin, user, operation, request) => {
    const transport = await openTransport(origin, user, operation);
    return transport.send(request).finally(transport.close);
};

export const isSuccess = ({ status }) => status < 300;
