import { sendResetCode } from '../services/passwordResets.js';

export const runJob = (context, { email }) => sendResetCode(context, email);
