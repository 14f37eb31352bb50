import { getMetricValue } from '@matside/domain/dailyMetrics';
import { formatNumber, sumBy } from '@matside/domain/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '../../src/utils/format';
import { formatSleep, formatSleepClock, PROVIDER_NAMES } from '../../src/utils/healthFormat';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../SegmentedControl';
import MetricBars from './MetricBars';

const METRICS = {
    steps: {
        label: 'Steps',
        color: 'success',
        formatValue: steps => formatCount(steps, 'step'),
        formatShortValue: steps => (steps < 1000 ? String(steps) : `${formatNumber(steps / 1000, 1)}k`),
    },
    sleepMinutes: {
        label: 'Sleep',
        color: 'accent',
        formatValue: formatSleep,
        formatShortValue: formatSleepClock,
    },
};

const OPTIONS = Object.entries(METRICS).map(([value, { label }]) => ({ value, label }));

/** The steps or the sleep of `dates`, with the average of the days that have a value. */
const WeekMetrics = ({ metrics, dates }) => {
    const [field, setField] = useState('steps');
    const days = dates.map(date => ({ date, value: getMetricValue(metrics, date, field) }));
    const reportedDays = days.filter(day => day.value !== null);
    const average = Math.round(sumBy(reportedDays, day => day.value) / reportedDays.length);
    const sourceNames = [...new Set(metrics.map(metric => PROVIDER_NAMES[metric.source]))];

    return (
        <Card>
            <SegmentedControl options={OPTIONS} value={field} onChange={setField} />
            <View accessible>
                <AppText variant="title">
                    {reportedDays.length > 0 ? METRICS[field].formatValue(average) : 'No data'}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">
                    {joinDetails('Daily average', `from ${sourceNames.join(' and ')}`)}
                </AppText>
            </View>
            <MetricBars days={days} metric={METRICS[field]} />
        </Card>
    );
};

export default WeekMetrics;
