import { randomUUID } from 'node:crypto';
import { uploadImage } from './media.js';
import { getBody } from './responses.js';

export const buildMeasurement = fields => ({
    id: randomUUID(),
    type: 'weight',
    value: 72,
    date: '2026-06-10',
    ...fields,
});

export const addMeasurement = (client, fields) =>
    getBody(client.post('/measurements', buildMeasurement(fields)));

/** Stores a weight for each of the `dayCount` days up to `lastDate`, bypassing the API for speed. */
export const insertDailyWeights = (server, client, { lastDate, dayCount }) =>
    server.pool.query(
        `INSERT INTO measurements (id, user_id, type, value, date)
        SELECT gen_random_uuid(), $1, 'weight', round((75 + 6 * sin(age / 300.0) + sin(age * 7))::numeric, 1),
            $2::date - age
        FROM generate_series(0, $3::integer - 1) age`,
        [client.id, lastDate, dayCount],
    );

export const WEIGHT_GOAL = { type: 'weight', startValue: 72, targetValue: 66 };

export const addGoal = (client, fields = WEIGHT_GOAL) =>
    getBody(client.post('/goals', { id: randomUUID(), ...fields }));

export const buildPhoto = fields => ({ id: randomUUID(), pose: 'front', date: '2026-06-10', ...fields });

export const addPhoto = async (server, client, fields) =>
    getBody(client.post('/photos', buildPhoto({ mediaKey: await uploadImage(server, client), ...fields })));
