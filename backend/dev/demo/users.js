import { hashPassword } from '../../src/services/accounts.js';
import { createUser } from '../createUser.js';

export const DEMO_PASSWORD = 'matside-demo';

const describeUser = (displayName, profile) => ({
    displayName,
    email: `${displayName.toLowerCase()}@example.com`,
    role: 'client',
    ...profile,
});

export const DEMO_USERS = [
    describeUser('Theo', { role: 'coach', connectCode: 'K7M4Q2' }),
    describeUser('Nora', {
        injuries: 'Left knee aches on deep lunges.',
        equipment: ['kettlebell', 'dumbbells'],
    }),
    describeUser('Priya', { equipment: ['dumbbells', 'band'], preferredWorkoutTime: '07:00' }),
    describeUser('Suki'),
    describeUser('Oskar', { units: 'imperial', equipment: ['kettlebell'] }),
    describeUser('Milo', { injuries: 'Recovering from a sprained right wrist.' }),
    describeUser('Jonas'),
    describeUser('Lena'),
];

/** Returns the stored users by lower-case name. Theo coaches all the others. */
export const createDemoUsers = async pool => {
    const shared = {
        passwordHash: await hashPassword(DEMO_PASSWORD),
        timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    const [coachProfile, ...clientProfiles] = DEMO_USERS;
    const users = { theo: await createUser(pool, { ...shared, ...coachProfile }) };
    for (const profile of clientProfiles) {
        const client = await createUser(pool, { ...shared, ...profile, coachId: users.theo.id });
        users[profile.displayName.toLowerCase()] = client;
    }
    await pool.query(
        `UPDATE coach_connections SET created_at = now() - interval '120 days' WHERE client_id <> $1`,
        [users.lena.id],
    );
    return users;
};
