// Fills the schema of the first release, then applies every later migration.
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { migrateDatabase, migrateSchema } from '../database/migrate.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databaseServer.js';
import { createLogger } from '../src/logger.js';
import { createPool } from '../src/models/database.js';

const FIRST_RELEASE_MIGRATION_COUNT = 12;

const [coachId, clientId, formerClientId, exerciseId, workoutId] = Array.from({ length: 5 }, () =>
    randomUUID(),
);

const FIRST_RELEASE_ROWS = `
    INSERT INTO users (id, role) VALUES ('${coachId}', 'coach'), ('${clientId}', 'client'), ('${formerClientId}', 'client');
    INSERT INTO coach_connections (client_id, coach_id) VALUES ('${clientId}', '${coachId}');
    INSERT INTO exercises (id, owner_coach_id, name, category) VALUES ('${exerciseId}', '${coachId}', 'Squat', 'strength');
    INSERT INTO workouts (id, owner_coach_id, title, blocks, est_minutes)
    VALUES ('${workoutId}', '${coachId}', 'Legs', '[{"exerciseId": "${exerciseId}"}]', 20);
    INSERT INTO scheduled_items (id, user_id, kind, ref_id, title, date, time, due_at, reminder_minutes)
    SELECT gen_random_uuid(), id, 'workout', '${workoutId}', 'Legs', current_date, '18:00', now(), 30
    FROM users WHERE role = 'client';
    INSERT INTO device_links (user_id, provider, data_group, status) VALUES
        ('${clientId}', 'appleHealth', 'activity', 'linked'),
        ('${formerClientId}', 'appleHealth', 'activity', 'revoked'),
        ('${formerClientId}', 'healthConnect', 'activity', 'linked');
    INSERT INTO logs (id, user_id, title, source, started_at, date, duration_sec, sets)
    SELECT gen_random_uuid(), id, 'Run', source, now(), current_date, 600, '[]'
    FROM users, unnest(ARRAY['device', 'manual']) source WHERE role = 'client'`;

const databaseName = `matside_upgrade_${randomUUID().slice(0, 8)}`;
const databaseUrl = getDatabaseUrl(databaseName);
const logger = createLogger('error');

await createDatabase(databaseName);
await migrateSchema(databaseUrl, logger, FIRST_RELEASE_MIGRATION_COUNT);
const pool = createPool(databaseUrl, logger);
await pool.query(FIRST_RELEASE_ROWS);
await migrateDatabase(databaseUrl, logger);

afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseName);
});

const listLogProviders = async userId => {
    const { rows } = await pool.query('SELECT source, provider FROM logs WHERE user_id = $1', [userId]);
    return Object.fromEntries(rows.map(({ source, provider }) => [source, provider]));
};

test('an imported log gets the only health store that its user has linked', async () => {
    expect(await listLogProviders(clientId)).toEqual({ device: 'appleHealth', manual: null });
});

test('an imported log gets no health store if its user has linked two', async () => {
    expect(await listLogProviders(formerClientId)).toEqual({ device: null, manual: null });
});

test('only a former client gets a copy of the exercises that they use', async () => {
    const { rows } = await pool.query({
        text: 'SELECT client_id, id, name, owner_coach_id FROM retained_exercises',
        rowMode: 'array',
    });

    expect(rows).toEqual([[formerClientId, exerciseId, 'Squat', null]]);
});
