import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterConnections } from './adapterConnections.js';
import { createIdBatcher } from './batching.js';
import { authenticateHandshake, forceReconnect, handleConnection } from './connection.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more; larger events pass through a table.
const MAX_NOTIFY_BYTE_COUNT = 7900;

// Nearly every write marks a snapshot stale, and each event costs a NOTIFY, so these are sent in batches.
const STALE_SNAPSHOT_DELAY_MILLISECONDS = 50;

/** Serves Socket.IO on `httpServer`. Each method reaches the sockets of every server process. */
export const createRealtime = (httpServer, context) => {
    // A reconnecting app fetches whatever it has missed.
    const connections = createAdapterConnections(context, () => io.of('/').sockets.forEach(forceReconnect));
    const io = new Server(httpServer, {
        transports: ['websocket'],
        serveClient: false,
        adapter: createAdapter(connections, {
            payloadThreshold: MAX_NOTIFY_BYTE_COUNT,
            errorHandler: connections.logError,
        }),
    });
    io.use((socket, next) => authenticateHandshake(context, socket, next));
    io.on('connection', socket => handleConnection(context, socket));

    // Socket.IO reads an empty list of rooms as every socket.
    const emitToUsers = (userIds, ...event) => {
        if (userIds.length > 0) {
            io.to(userIds.map(getUserRoom)).emit(...event);
        }
    };

    const staleSnapshots = createIdBatcher(
        userIds => emitToUsers(userIds, 'snapshot:stale'),
        STALE_SNAPSHOT_DELAY_MILLISECONDS,
    );

    return {
        /** Takes the user ids, the event's name and its payload. */
        emitToUsers,
        /** Tells the open apps of `userIds` to fetch a new snapshot. */
        markSnapshotStale: staleSnapshots.addIds,
        /** Closes the sockets of revoked sessions. */
        disconnectSessions: sessionIds =>
            sessionIds.forEach(id => io.in(getSessionRoom(id)).disconnectSockets(true)),
        /** Closes every socket, the HTTP server and the adapter's database connections. */
        close: async () => {
            await io.close();
            staleSnapshots.flushIds();
            await connections.end();
        },
    };
};
