import { removeUnreferencedUploads } from '../services/media.js';

export const schedule = '41 * * * *';

export const runJob = removeUnreferencedUploads;
