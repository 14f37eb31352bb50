import { deleteExpiredRateLimits } from '../models/rateLimits.js';
import { deleteExpiredSessions } from '../models/sessions.js';

export const schedule = '17 * * * *';

export const runJob = async ({ pool, clock }) => {
    await deleteExpiredSessions(pool, new Date(clock.now()));
    await deleteExpiredRateLimits(pool, clock.now());
};
