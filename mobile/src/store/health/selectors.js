import { getMetricValue } from '@matside/domain/dailyMetrics';
import { createCollectionSelectors } from '../records';
import { dailyMetrics } from './definition';

export const { selectAll: selectDailyMetrics } = createCollectionSelectors(dailyMetrics);

export const selectStepCount = (state, date) => getMetricValue(selectDailyMetrics(state), date, 'steps') ?? 0;
