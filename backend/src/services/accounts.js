import { hash, verify } from '@node-rs/argon2';
import { normalizeEmail, validateNewCredentials } from '@matside/domain/accounts';
import { ApiError, assertValid, createFieldError } from '../errors.js';
import { findAccountByEmail, insertAccount } from '../models/accounts.js';
import { deleteRateLimitsByPrefix } from '../models/rateLimits.js';
import { findOrCreateUser } from '../models/users.js';
import { consumeRateLimit, limitFailures } from './rateLimits.js';
import { generateToken, hashSecret } from './secrets.js';
import { openSession } from './sessions.js';

// Keyboards differ in how they encode accented letters.
const normalizePassword = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalizePassword(password));

// Verified in place of a missing account's hash, so that timing does not reveal registered addresses.
const decoyPasswordHash = await hashPassword(generateToken());

/** Rate limits name an account by the hash of its address, whether or not it is registered. */
export const getRateLimitKey = email => hashSecret(email).toString('hex');

export const registerAccount = async (context, credentials, ipAddress) => {
    assertValid(validateNewCredentials(credentials), credentials);
    await consumeRateLimit(context, 'newAccount', ipAddress);
    const email = normalizeEmail(credentials.email);
    const passwordHash = await hashPassword(credentials.password);
    const account = await insertAccount(context.pool, { email, passwordHash });
    if (!account) {
        throw createFieldError({
            status: 409,
            code: 'email_taken',
            field: 'email',
            detail: `email=${JSON.stringify(email)} is registered already`,
            message: 'This email already has an account. Sign in instead.',
        });
    }
    return account;
};

/** Returns the account, or throws `rejection` when the credentials are wrong. */
export const verifyCredentials = (context, { email, password, ipAddress }, rejection) => {
    const accountKey = getRateLimitKey(email);
    const keysByLimitName = {
        passwordByAccountAndAddress: `${accountKey}:${ipAddress}`,
        passwordByAddress: ipAddress,
        passwordByAccount: accountKey,
    };
    return limitFailures(context, keysByLimitName, async () => {
        const account = await findAccountByEmail(context.pool, email);
        if (!(await verify(account?.passwordHash ?? decoyPasswordHash, normalizePassword(password)))) {
            throw rejection;
        }
        return account;
    });
};

export const clearPasswordFailures = async (context, email) => {
    const accountKey = getRateLimitKey(email);
    const { passwordByAccount, passwordByAccountAndAddress } = context.rateLimits;
    await passwordByAccount.delete(accountKey);
    await deleteRateLimitsByPrefix(context.pool, passwordByAccountAndAddress.getKey(accountKey));
};

export const signIn = async (context, { email, password }, ipAddress) => {
    const rejection = new ApiError({
        status: 401,
        code: 'invalid_credentials',
        detail: 'email and password match no account',
        message: 'That email and password don’t match. Try again or reset your password.',
    });
    const account = await verifyCredentials(
        context,
        { email: normalizeEmail(email), password, ipAddress },
        rejection,
    );
    const user = await findOrCreateUser(context.pool, account.id);
    return { ...(await openSession(context, user.id)), user };
};
