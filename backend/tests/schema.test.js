import { expect, test } from 'vitest';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

test('every foreign key has an index, so that deleting its target scans no table', async () => {
    const { rows } = await server.pool.query(
        `SELECT conname FROM pg_constraint
         WHERE contype = 'f' AND connamespace = 'public'::regnamespace
            AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
    );

    expect(rows).toEqual([]);
});
