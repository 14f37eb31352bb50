import { queueUnreadEmails } from '../services/unreadEmails.js';

export const schedule = '* * * * *';

export const runJob = queueUnreadEmails;
