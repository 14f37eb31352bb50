import { addDays } from '@matside/domain/dates';
import { dailyMetricTable } from '../../models/dailyMetrics.js';

const PAST_DAY_COUNT = 7;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -PAST_DAY_COUNT);
    return { dailyMetrics: { items: await dailyMetricTable.listAll(pool, user.id, { from }), from } };
};
