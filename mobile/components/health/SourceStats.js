import { getMetricValue } from '@matside/domain/dailyMetrics';
import { getWeekStart } from '@matside/domain/dates';
import { findLatestMeasurement } from '@matside/domain/measurements';
import { formatNumber } from '@matside/domain/numbers';
import { sumNutrients } from '@matside/domain/nutrition';
import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { selectDailyMetrics } from '../../src/store/health/selectors';
import { selectMeals } from '../../src/store/nutrition/selectors';
import { selectMeasurements } from '../../src/store/progress/selectors';
import { selectLogs } from '../../src/store/training/selectors';
import { radii, useThemedStyles } from '../../src/theme';
import { formatSleepClock } from '../../src/utils/healthFormat';
import { splitMeasurement } from '../../src/utils/progressFormat';
import StatRow from '../StatRow';

const NO_VALUE = '–';
const BODY_LABELS = { weight: 'Weight', bodyFat: 'Body fat', leanMass: 'Lean mass' };

const isImported = record => record.source === 'device';

const selectActivityStats = createSelector(
    [selectDailyMetrics, selectLogs, selectToday],
    (metrics, logs, today) => {
        const steps = getMetricValue(metrics, today, 'steps');
        const sleepMinutes = getMetricValue(metrics, today, 'sleepMinutes');
        const weekLogs = logs.filter(log => isImported(log) && log.date >= getWeekStart(today));
        return [
            { label: 'Steps today', value: steps === null ? NO_VALUE : formatNumber(steps) },
            sleepMinutes === null
                ? { label: 'Sleep', value: NO_VALUE }
                : { label: 'Sleep', value: formatSleepClock(sleepMinutes), unit: 'h' },
            {
                label: 'This week',
                value: formatNumber(weekLogs.length),
                unit: weekLogs.length === 1 ? 'workout' : 'workouts',
            },
        ];
    },
);

const selectBodyStats = createSelector([selectMeasurements, selectUnits], (measurements, units) =>
    Object.entries(BODY_LABELS).map(([type, label]) => {
        const latest = findLatestMeasurement(measurements.filter(isImported), type);
        if (!latest) {
            return { label, value: NO_VALUE };
        }
        const { number, unit } = splitMeasurement(latest, units);
        return { label, value: number, unit };
    }),
);

const selectNutritionStats = createSelector([selectMeals, selectToday], (meals, today) => {
    const todayMeals = meals.filter(meal => isImported(meal) && meal.date === today);
    const { kcal, proteinG } = sumNutrients(todayMeals);
    return [
        { label: 'Foods today', value: formatNumber(todayMeals.length) },
        { label: 'Calories', value: formatNumber(kcal) },
        { label: 'Protein', value: formatNumber(proteinG), unit: 'g' },
    ];
});

const STAT_SELECTORS = {
    activity: selectActivityStats,
    body: selectBodyStats,
    nutrition: selectNutritionStats,
};

/** The latest imported values of a data group. */
const SourceStats = ({ dataGroup }) => {
    const styles = useThemedStyles(createStyles);
    return <StatRow stats={useSelector(STAT_SELECTORS[dataGroup])} style={styles.stats} />;
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        stats: { borderWidth: 0, borderRadius: radii.input, backgroundColor: colors.background },
    });

export default SourceStats;
