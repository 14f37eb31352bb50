import { sendUnreadEmail } from '../services/unreadEmails.js';

export const runJob = sendUnreadEmail;
