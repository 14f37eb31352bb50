import pg from 'pg';

const CONNECTION_TIMEOUT_MILLISECONDS = 10_000;

/**
 * The `query` and `connect` of a pool, for the Socket.IO adapter. The server's pool does not suit it: the
 * adapter never releases a listener that has lost its connection, and parallel publishers reorder events.
 * @param onListenerReconnect Runs after an outage, in which the events of other processes were lost.
 */
export const createAdapterConnections = ({ config, logger }, onListenerReconnect) => {
    const options = {
        connectionString: config.databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
        keepAlive: true,
    };
    const logError = err => logger.warn({ err }, 'Socket.IO adapter failed');
    const publisher = new pg.Pool({ ...options, max: 1 });
    publisher.on('error', logError);
    publisher.on('connect', client => client.on('error', logError));
    let listener = null;

    return {
        logError,
        query: (text, values) => publisher.query(text, values),
        connect: async () => {
            const isReconnect = listener !== null;
            // When the connection is lost during LISTEN, the adapter reconnects twice.
            listener?.removeAllListeners('end').end();
            const client = new pg.Client(options).on('error', logError);
            listener = client;
            await client.connect();
            if (isReconnect) {
                onListenerReconnect();
            }
            return Object.assign(client, { release: () => client.end() });
        },
        /** Call it after the adapter has closed. Resolves when the events that are waiting have been sent. */
        end: async () => {
            await publisher.query('').catch(logError);
            await Promise.all([publisher.end(), listener.end()]);
        },
    };
};
