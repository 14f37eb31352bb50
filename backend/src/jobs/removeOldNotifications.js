import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { deleteNotificationsBefore } from '../models/notifications.js';

const RETENTION_DAY_COUNT = 90;

export const schedule = '41 3 * * *';

export const runJob = async ({ pool, clock }) => {
    await deleteNotificationsBefore(pool, new Date(clock.now() - RETENTION_DAY_COUNT * MILLISECONDS_PER_DAY));
};
