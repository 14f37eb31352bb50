import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

const MINUTE_SECONDS = 60;
const QUARTER_HOUR_SECONDS = 15 * MINUTE_SECONDS;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

const LIMITS = {
    passwordByAccountAndAddress: { points: 10, duration: QUARTER_HOUR_SECONDS },
    passwordByAccount: { points: 100, duration: QUARTER_HOUR_SECONDS },
    passwordByAddress: { points: 100, duration: QUARTER_HOUR_SECONDS },
    resetCode: { points: 10, duration: QUARTER_HOUR_SECONDS },
    resetEmail: { points: 5, duration: QUARTER_HOUR_SECONDS },
    inviteCode: { points: 10, duration: QUARTER_HOUR_SECONDS },
    connectCode: { points: 10, duration: QUARTER_HOUR_SECONDS },
    newAccount: { points: 100, duration: HOUR_SECONDS },
    messagesAndPosts: { points: 120, duration: MINUTE_SECONDS },
    uploads: { points: 600, duration: HOUR_SECONDS },
    dataExport: { points: 10, duration: HOUR_SECONDS },
};

export const createRateLimits = pool =>
    Object.fromEntries(
        Object.entries(LIMITS).map(([name, limit]) => [
            name,
            new RateLimiterPostgres({
                ...limit,
                storeClient: pool,
                storeType: 'pool',
                keyPrefix: name,
                tableName: 'rate_limits',
                tableCreated: true,
                clearExpiredByTimeout: false,
            }),
        ]),
    );

/** Counts one use of `key` against the limit `limitName`, and throws a 429 past it. */
export const consumeRateLimit = async ({ rateLimits }, limitName, key) => {
    try {
        await rateLimits[limitName].consume(key);
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
            throw rejection;
        }
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        const minuteCount = Math.ceil(retryAfterSeconds / MINUTE_SECONDS);
        const { points, duration } = LIMITS[limitName];
        throw new ApiError({
            status: 429,
            code: 'rate_limited',
            detail: `Rate limit ${limitName} of ${points} per ${duration} s is exceeded`,
            message: `Too many tries. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`,
            retryAfterSeconds,
        });
    }
};

/**
 * Runs `attempt` and counts it against each limit only if it throws. The count is taken first and
 * refunded on success, so parallel guesses cannot exceed a limit.
 */
export const limitFailures = async (context, keysByLimitName, attempt) => {
    const entries = Object.entries(keysByLimitName);
    for (const [limitName, key] of entries) {
        await consumeRateLimit(context, limitName, key);
    }
    const result = await attempt();
    await Promise.all(entries.map(([limitName, key]) => context.rateLimits[limitName].reward(key)));
    return result;
};
