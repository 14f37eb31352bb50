import { markOverdueItemsMissed } from '../services/schedule.js';

export const schedule = '*/5 * * * *';

export const runJob = markOverdueItemsMissed;
