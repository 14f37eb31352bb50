import { listBadges } from '../../api/achievements';
import { listLogs } from '../../api/logs';
import { listScheduledItems } from '../../api/scheduledItems';
import { defineCollection } from '../defineCollection';

export const exercises = defineCollection({ name: 'exercises' });
export const workouts = defineCollection({ name: 'workouts' });
export const plans = defineCollection({ name: 'plans' });
export const enrollments = defineCollection({ name: 'enrollments' });
export const scheduledItems = defineCollection({ name: 'scheduledItems', fetchRange: listScheduledItems });
export const logs = defineCollection({ name: 'logs', fetchRange: listLogs });

export const lastPerformances = defineCollection({
    name: 'lastPerformances',
    selectId: performance => performance.exerciseId,
});

export const personalBests = defineCollection({
    name: 'personalBests',
    selectId: best => `${best.exerciseId}:${best.metric}`,
});

// Keyed by what was earned, so that a badge awarded offline and the server's are one record.
export const badges = defineCollection({
    name: 'badges',
    selectId: badge => `${badge.kind}:${badge.refId}:${badge.logId ?? ''}`,
    fetchRange: listBadges,
});
