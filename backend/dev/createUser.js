import { insertAccount } from '../src/models/accounts.js';
import { insertConnection } from '../src/models/coachConnections.js';
import { findOrCreateUser, updateUserFields } from '../src/models/users.js';
import { generateConnectCode } from '../src/services/coachInvites.js';

/** Stores an onboarded user directly, for demo data, tests and benchmarks. */
export const createUser = async (pool, { email, passwordHash, coachId, ...profile }) => {
    const account = await insertAccount(pool, { email, passwordHash });
    const { id } = await findOrCreateUser(pool, account.id);
    if (coachId) {
        await insertConnection(pool, { clientId: id, coachId });
    }
    const connectCode = profile.role === 'coach' ? await generateConnectCode(pool) : null;
    return updateUserFields(pool, id, { connectCode, ...profile });
};
