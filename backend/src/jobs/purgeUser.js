import { purgeUser } from '../services/accountDeletion.js';

export const runJob = (context, { userId }) => purgeUser(context, userId);
