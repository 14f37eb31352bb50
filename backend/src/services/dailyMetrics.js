import { validateDailyMetric } from '@matside/domain/dailyMetrics';
import { assertValid } from '../errors.js';
import { findDailyMetric, upsertDailyMetrics } from '../models/dailyMetrics.js';
import { withUserTransaction } from '../models/database.js';
import { refreshGoals } from './goals.js';
import { getToday, notifyParticipants } from './records.js';

export const recordDailyMetric = async (context, user, input) => {
    assertValid(validateDailyMetric(input, getToday(context, user, input.timezone)), input);
    const metric = await withUserTransaction(context.pool, user.id, async database => {
        await upsertDailyMetrics(database, user.id, input.source, [input]);
        await refreshGoals(database, context, user);
        return findDailyMetric(database, user.id, input);
    });
    notifyParticipants(context, user, user);
    return metric;
};
