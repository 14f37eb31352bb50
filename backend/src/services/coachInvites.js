import { CODE_LENGTH, normalizeCode } from '@matside/domain/accounts';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { createFieldError } from '../errors.js';
import { consumeInvite, insertInvite } from '../models/coachInvites.js';
import { withUserTransaction } from '../models/database.js';
import { findCoachByConnectCode, findUser, updateUserFields } from '../models/users.js';
import { limitFailures } from './rateLimits.js';
import { generateCode, hashSecret } from './secrets.js';

const INVITE_LIFETIME_DAYS = 14;

export const issueInviteCode = async ({ pool, clock }) => {
    const code = [generateCode(4), generateCode(4), generateCode(4)].join('-');
    const expiresAt = new Date(clock.now() + INVITE_LIFETIME_DAYS * MILLISECONDS_PER_DAY);
    await insertInvite(pool, hashSecret(normalizeCode(code)), expiresAt);
    return code;
};

export const generateConnectCode = async database => {
    const code = generateCode(CODE_LENGTH);
    return (await findCoachByConnectCode(database, code)) ? generateConnectCode(database) : code;
};

/** Makes the user a coach. A coach who repeats the call stays one and uses up no invite. */
export const redeemInviteCode = (context, userId, inviteCode) =>
    limitFailures(context, { inviteCode: userId }, () =>
        withUserTransaction(context.pool, userId, async database => {
            const user = await findUser(database, userId);
            if (user.role === 'coach') {
                return user;
            }
            if (user.coachId) {
                throw createFieldError({
                    status: 409,
                    code: 'coach_connected',
                    field: 'inviteCode',
                    detail: `User ${userId} has coachId=${user.coachId}`,
                    message: 'Disconnect from your coach before becoming one.',
                });
            }
            const codeHash = hashSecret(normalizeCode(inviteCode));
            if (!(await consumeInvite(database, codeHash, new Date(context.clock.now())))) {
                throw createFieldError({
                    code: 'invalid_invite_code',
                    field: 'inviteCode',
                    detail: 'inviteCode is unknown, used or expired',
                    message: 'That invite code is wrong, used or expired.',
                });
            }
            return updateUserFields(database, userId, {
                role: 'coach',
                connectCode: await generateConnectCode(database),
            });
        }),
    );
