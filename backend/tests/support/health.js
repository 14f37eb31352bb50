import { getBody } from './responses.js';

export const importHealth = (client, lists) =>
    getBody(client.post('/health-imports', { provider: 'appleHealth', ...lists }));

/** Returns the version of each row that an import can write for `user`. A write changes a row's version. */
export const listRowVersions = async (server, user) => {
    const selects = ['daily_metrics', 'logs', 'meals', 'measurements', 'import_fingerprints', 'goals'].map(
        table => `SELECT '${table}' || ctid || xmin AS version FROM ${table} WHERE user_id = $1`,
    );
    const { rows } = await server.pool.query(selects.join(' UNION ALL '), [user.id]);
    return rows.map(row => row.version).sort();
};
