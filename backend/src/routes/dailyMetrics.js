import { dailyMetricTable } from '../models/dailyMetrics.js';
import { recordDailyMetric } from '../services/dailyMetrics.js';
import { listRecords } from '../services/records.js';

export const listDailyMetrics = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, dailyMetricTable, query));
};

export const saveDailyMetric = async ({ context, user, body }, response) => {
    response.status(201).json(await recordDailyMetric(context, user, body));
};
