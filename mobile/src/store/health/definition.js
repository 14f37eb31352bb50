import { listDailyMetrics } from '../../api/health';
import { defineCollection } from '../defineCollection';

export const dailyMetrics = defineCollection({
    name: 'dailyMetrics',
    selectId: metric => `${metric.date}:${metric.source}`,
    fetchRange: listDailyMetrics,
});

export const collections = [dailyMetrics];

export const writeTypes = {};
