import { checkNewPassword } from '@matside/domain/accounts';
import { assertValid, createFieldError } from '../errors.js';
import { updatePasswordHash } from '../models/accounts.js';
import { withTransaction } from '../models/database.js';
import { deleteAccountSessions } from '../models/sessions.js';
import { hashPassword, verifyCredentials } from './accounts.js';

/** Revokes every session but the caller's. */
export const replacePassword = async (
    context,
    { user, sessionId, ipAddress },
    { currentPassword, newPassword },
) => {
    assertValid({ newPassword: checkNewPassword(newPassword) }, {});
    const rejection = createFieldError({
        code: 'invalid_credentials',
        field: 'currentPassword',
        detail: 'currentPassword does not match the account',
        message: 'That isn’t your current password.',
    });
    await verifyCredentials(context, { email: user.email, password: currentPassword, ipAddress }, rejection);
    const passwordHash = await hashPassword(newPassword);
    const revokedSessionIds = await withTransaction(context.pool, async database => {
        await updatePasswordHash(database, user.authId, passwordHash);
        return deleteAccountSessions(database, user.authId, sessionId);
    });
    context.realtime.disconnectSessions(revokedSessionIds);
};
