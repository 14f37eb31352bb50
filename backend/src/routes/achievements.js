import { badgeTable } from '../models/badges.js';
import { listPerformancePage } from '../models/performances.js';
import { listBests } from '../models/personalBests.js';
import { getSubject } from '../services/access.js';
import { listRecords } from '../services/records.js';

export const listPersonalBests = async ({ context, user, query }, response) => {
    const subject = await getSubject(context.pool, user, query.userId);
    response.json({ items: await listBests(context.pool, subject.id), nextCursor: null });
};

export const listExercisePerformances = async ({ context, user, query }, response) => {
    const subject = await getSubject(context.pool, user, query.userId);
    response.json(await listPerformancePage(context.pool, subject.id, query));
};

export const listBadges = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, badgeTable, query));
};
