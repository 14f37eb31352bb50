import {
    checkEmail,
    CODE_LENGTH,
    normalizeCode,
    normalizeEmail,
    validateNewCredentials,
} from '@matside/domain/accounts';
import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { assertValid, createFieldError } from '../errors.js';
import { consumeResetCode, storeResetCode, updatePasswordHash } from '../models/accounts.js';
import { withTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobs.js';
import { deleteAccountSessions } from '../models/sessions.js';
import { clearPasswordFailures, getRateLimitKey, hashPassword } from './accounts.js';
import { consumeRateLimit, limitFailures } from './rateLimits.js';
import { generateCode, hashSecret } from './secrets.js';

const RESET_CODE_LIFETIME_MINUTES = 30;

/** Does the same work for every address; the job finds out whether it is registered. */
export const requestResetCode = async (context, input) => {
    assertValid({ email: checkEmail(input.email) }, input);
    const email = normalizeEmail(input.email);
    await consumeRateLimit(context, 'resetEmail', getRateLimitKey(email));
    await enqueueJob(context.pool, 'sendResetCode', { email });
};

export const sendResetCode = async ({ pool, mailer, clock }, email) => {
    const code = generateCode(CODE_LENGTH);
    const expiresAt = new Date(clock.now() + RESET_CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE);
    if (await storeResetCode(pool, { email, codeHash: hashSecret(code), expiresAt })) {
        await mailer.sendMail({
            to: email,
            subject: 'Reset your Matside password',
            text:
                `Your code is ${code}\n\nEnter it in Matside within ${RESET_CODE_LIFETIME_MINUTES} minutes ` +
                'to choose a new password. If you didn’t ask for it, you can ignore this email.',
        });
    }
};

export const redeemResetCode = async (context, input) => {
    assertValid(validateNewCredentials(input), input);
    const email = normalizeEmail(input.email);
    const codeHash = hashSecret(normalizeCode(input.code));
    const sessionIds = await limitFailures(context, { resetCode: getRateLimitKey(email) }, () =>
        withTransaction(context.pool, async database => {
            const account = await consumeResetCode(database, {
                email,
                codeHash,
                now: new Date(context.clock.now()),
            });
            if (!account) {
                throw createFieldError({
                    code: 'invalid_reset_code',
                    field: 'code',
                    detail: 'code is wrong, used or expired',
                    message: 'That code is wrong or has expired. Check it or ask for a new one.',
                });
            }
            await updatePasswordHash(database, account.id, await hashPassword(input.password));
            return deleteAccountSessions(database, account.id);
        }),
    );
    context.realtime.disconnectSessions(sessionIds);
    await clearPasswordFailures(context, email);
};
