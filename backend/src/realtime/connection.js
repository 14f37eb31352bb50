import { ApiError, createInternalError, createNotFoundError, createUnauthorizedError } from '../errors.js';
import { hasSession } from '../models/sessions.js';
import { ACCESS_TOKEN_LIFETIME_MILLISECONDS, authenticateToken } from '../services/sessions.js';
import { CHAT_EVENTS } from './chatEvents.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

const MAX_WAITING_EVENT_COUNT = 500;

const toProblem = (logger, error) => {
    if (error instanceof ApiError) {
        return error.problem;
    }
    logger.error({ err: error }, 'Socket event failed');
    return createInternalError().problem;
};

const createBacklogError = () =>
    new ApiError({
        status: 429,
        code: 'rate_limited',
        detail: `More than ${MAX_WAITING_EVENT_COUNT} events of this socket are waiting`,
        message: 'Too many tries. Try again in a minute.',
    });

/** Socket.IO middleware. A refusal reaches the app as `connect_error`, with the problem as its `data`. */
export const authenticateHandshake = async (context, socket, next) => {
    const { token } = socket.handshake.auth;
    try {
        socket.data = await authenticateToken(context, typeof token === 'string' ? token : '');
        next();
    } catch (error) {
        const problem = toProblem(context.logger, error);
        next(Object.assign(new Error(problem.code), { data: problem }));
    }
};

const runEvent = async (context, socket, eventName, payload) => {
    if (!Object.hasOwn(CHAT_EVENTS, eventName)) {
        throw createNotFoundError('Event', eventName);
    }
    const { validate, handle } = CHAT_EVENTS[eventName];
    const { user, sessionId } = socket.data;
    validate(payload);
    // A revocation also closes the socket, but it may still be on its way from another process.
    if (!(await hasSession(context.pool, sessionId))) {
        throw createUnauthorizedError(`Session ${sessionId} is revoked`);
    }
    return handle({ context, user, socket }, payload);
};

/** Runs the events of one socket one at a time, so that messages are stored in the order they were sent. */
const listenForEvents = (context, socket) => {
    let lastEvent = Promise.resolve();
    let waitingEventCount = 0;

    socket.onAny((eventName, ...eventArguments) => {
        const acknowledge = typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : () => {};
        const refuse = error => acknowledge({ error: toProblem(context.logger, error) });
        if (waitingEventCount >= MAX_WAITING_EVENT_COUNT) {
            refuse(createBacklogError());
            return;
        }
        waitingEventCount++;
        lastEvent = lastEvent
            .then(() => socket.connected && runEvent(context, socket, eventName, eventArguments[0]))
            .then(acknowledge, refuse)
            .finally(() => waitingEventCount--);
    });
};

/** Closing the transport, unlike `disconnect`, makes a Socket.IO client reconnect and authenticate again. */
export const forceReconnect = socket => socket.conn.close();

export const handleConnection = (context, socket) => {
    const { user, sessionId, accessExpiresAt } = socket.data;
    socket.join([getUserRoom(user.id), getSessionRoom(sessionId)]);
    listenForEvents(context, socket);
    socket.on('error', err => context.logger.warn({ err }, 'Socket failed'));

    const lifetime = Math.min(accessExpiresAt - context.clock.now(), ACCESS_TOKEN_LIFETIME_MILLISECONDS);
    const expiryTimer = setTimeout(() => forceReconnect(socket), lifetime);
    socket.on('disconnect', () => clearTimeout(expiryTimer));
};
