import { getGoalMeasurementType } from '@matside/domain/goals';
import { listDailyMeasurements } from '@matside/domain/measurements';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/theme';
import { formatShortDate } from '../../../src/utils/format';
import {
    formatMeasurement,
    getGoalMeasurements,
    getMeasurementUnit,
    MEASUREMENT_NAMES,
    splitMeasurement,
    toMeasurementDisplayValue,
} from '../../../src/utils/progressFormat';
import AppText from '../../AppText';
import Card from '../../Card';
import LineChart from '../../LineChart';
import Row from '../../Row';
import ValueText from '../ValueText';
import ChangePill from './ChangePill';
import { getRangeStart } from './ranges';
import RangeSelector from './RangeSelector';

const CHART_HEIGHT = 190;

const buildGoalLine = (goal, units) => {
    const { target } = getGoalMeasurements(goal);
    return {
        value: toMeasurementDisplayValue(target, units),
        label: `Goal ${formatMeasurement(target, units)}`,
    };
};

/** The latest value of `type`, and its chart over `range` with the line of an active goal. */
const TrendCard = ({ type, measurements, goals, range, units, today, isLoading, onRangeChange }) => {
    const from = getRangeStart(range, today);
    const { latest, first, points } = useMemo(() => {
        const daily = listDailyMeasurements(measurements, type);
        const inRange = daily.filter(({ date }) => !from || date >= from);
        return {
            latest: daily.at(-1),
            first: inRange[0],
            points: inRange.map(entry => ({
                date: entry.date,
                value: toMeasurementDisplayValue(entry, units),
            })),
        };
    }, [measurements, type, from, units]);
    const goal = goals.find(other => other.status === 'active' && getGoalMeasurementType(other) === type);

    const emptyMessage = from ? `No entries since ${formatShortDate(from, today)}.` : 'No entries yet.';
    const describeChart = () => {
        const describePoint = entry =>
            `${formatMeasurement(entry, units)} on ${formatShortDate(entry.date, today)}`;
        return `${MEASUREMENT_NAMES[type]} chart, from ${describePoint(first)} to ${describePoint(latest)}`;
    };

    return (
        <Card style={styles.card}>
            <Row isSpread isWrapping>
                {latest ? (
                    <ValueText variant="display" unitVariant="body" {...splitMeasurement(latest, units)} />
                ) : (
                    <AppText variant="heading">{MEASUREMENT_NAMES[type]}</AppText>
                )}
                <RangeSelector value={range} isLoading={isLoading} onChange={onRangeChange} />
            </Row>
            {points.length > 1 && (
                <Row>
                    <ChangePill first={first} last={latest} goal={goal} units={units} today={today} />
                </Row>
            )}
            {points.length > 0 ? (
                <LineChart
                    points={points}
                    goal={goal && buildGoalLine(goal, units)}
                    unit={getMeasurementUnit(type, units)}
                    label={describeChart()}
                    height={CHART_HEIGHT}
                />
            ) : (
                <View style={styles.emptyChart}>
                    <AppText color="onSurfaceMuted" align="center">
                        {isLoading ? 'Loading…' : emptyMessage}
                    </AppText>
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    emptyChart: { minHeight: CHART_HEIGHT / 2, justifyContent: 'center' },
});

export default memo(TrendCard);
