import { deactivateUser, deleteUnusedOwnerlessContent, deleteUser } from '../models/accountDeletion.js';
import { withTransaction, withUserTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobs.js';
import { listUploads } from '../models/media.js';
import { deleteUserRateLimits } from '../models/rateLimits.js';
import { deleteAccountSessions } from '../models/sessions.js';

/** Revokes the user's sessions and hides their content at once; a job removes their records and files. */
export const closeAccount = async ({ pool, realtime }, user) => {
    const { sessionIds, connections } = await withUserTransaction(pool, user.id, async database => {
        await enqueueJob(database, 'purgeUser', { userId: user.id });
        return {
            sessionIds: await deleteAccountSessions(database, user.authId),
            connections: await deactivateUser(database, user),
        };
    });
    realtime.disconnectSessions(sessionIds);
    realtime.markSnapshotStale(
        connections.map(({ clientId, coachId }) => (clientId === user.id ? coachId : clientId)),
    );
};

/** Files go first: if the job fails midway, its retry still finds their keys. */
export const purgeUser = async ({ pool, mediaStore }, userId) => {
    for (const { key } of await listUploads(pool, userId)) {
        await mediaStore.remove(key);
    }
    await withTransaction(pool, async database => {
        await deleteUser(database, userId);
        await deleteUserRateLimits(database, userId);
        await deleteUnusedOwnerlessContent(database);
    });
};
