import { Server } from 'socket.io';

export const createRealtime = httpServer => {
    const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
    return {
        /** Tells the open apps of `userIds` to fetch a new snapshot. */
        markSnapshotStale: userIds => userIds.forEach(id => io.to(`user:${id}`).emit('snapshot:stale')),
        /** Closes the sockets of revoked sessions. */
        disconnectSessions: sessionIds =>
            sessionIds.forEach(id => io.in(`session:${id}`).disconnectSockets(true)),
        /** Closes every socket and the HTTP server. */
        close: () => io.close(),
    };
};
