import { loadDatabaseUrl } from '../config.js';
import { createLogger } from '../logger.js';
import { createPool } from '../models/database.js';
import { issueInviteCode } from '../services/coachInvites.js';

const pool = createPool(loadDatabaseUrl(process.env), createLogger('silent'));
console.log(await issueInviteCode({ pool, clock: { now: Date.now } }));
await pool.end();
