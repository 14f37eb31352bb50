import { io } from 'socket.io-client';
import { RequestError } from './errors';
import { getAccessToken, refreshAccessToken } from './http';

const ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS = 15_000;
const BACKOFF_MILLISECONDS = { initial: 1000, max: 15_000 };

// The one socket, or null while offline or signed out. Listeners outlast it.
let socket = null;
const listeners = new Set();

/** Passes an event to the app's listeners, as if the server had emitted it. */
export const notifyListeners = (eventName, payload) =>
    listeners.forEach(listener => listener.eventName === eventName && listener.handleEvent(payload));

/** Takes the server's events, and `connection:change`. Returns the function that unsubscribes. */
export const subscribeToEvent = (eventName, handleEvent) => {
    const listener = { eventName, handleEvent };
    listeners.add(listener);
    return () => listeners.delete(listener);
};

export const isSocketConnected = () => Boolean(socket?.connected);

/** Socket.IO reconnects by itself, except after the server has refused or closed the socket. */
const reconnectAfterRefusal = (ownSocket, getPresentedToken) => {
    let refusalCount = 0;
    let timer;
    let isStopped = false;

    const handleRefusal = async ({ isUnauthorized }) => {
        if (isUnauthorized) {
            // If it fails, the next handshake is refused and leads here again.
            await refreshAccessToken(getPresentedToken()).catch(() => {});
        }
        const { initial, max } = BACKOFF_MILLISECONDS;
        const delay = Math.min(max, initial * (2 ** refusalCount++ - 1));
        if (!isStopped) {
            timer = setTimeout(() => ownSocket.connect(), delay);
        }
    };

    ownSocket.on('connect', () => (refusalCount = 0));
    ownSocket.on('connect_error', error => {
        if (!ownSocket.active) {
            handleRefusal({ isUnauthorized: error.data?.status === 401 });
        }
    });
    ownSocket.on('disconnect', reason => {
        if (reason === 'io server disconnect') {
            handleRefusal({ isUnauthorized: false });
        }
    });
    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
};

/** Connects and stays connected. Returns the function that closes the socket. */
export const openSocket = apiUrl => {
    let presentedToken;
    const ownSocket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: BACKOFF_MILLISECONDS.initial,
        reconnectionDelayMax: BACKOFF_MILLISECONDS.max,
        auth: sendCredentials => {
            presentedToken = getAccessToken();
            sendCredentials({ token: presentedToken });
        },
    });
    socket = ownSocket;
    ownSocket.onAny(notifyListeners);
    ownSocket.on('connect', () => notifyListeners('connection:change', true));
    ownSocket.on('disconnect', () => notifyListeners('connection:change', false));
    const stopReconnecting = reconnectAfterRefusal(ownSocket, () => presentedToken);

    return () => {
        stopReconnecting();
        ownSocket.disconnect();
        socket = null;
    };
};

const createUnreachableError = () =>
    new RequestError({
        code: 'unreachable',
        message: 'We couldn’t reach Matside. Check your connection and try again.',
    });

export const assertSocketConnected = () => {
    if (!isSocketConnected()) {
        throw createUnreachableError();
    }
};

/** Resolves to the acknowledgement or throws a RequestError. Nothing is buffered: the write queue retries. */
export const emitRequest = async (eventName, payload) => {
    assertSocketConnected();
    const reply = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS)
        .emitWithAck(eventName, payload)
        .catch(() => Promise.reject(createUnreachableError()));
    if (reply.error) {
        throw new RequestError(reply.error);
    }
    return reply;
};

/** For an event whose loss does no harm. */
export const emitNotification = (eventName, payload) => {
    if (isSocketConnected()) {
        socket.emit(eventName, payload);
    }
};
