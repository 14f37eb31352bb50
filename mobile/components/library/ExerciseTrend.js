import { formatNumber } from '@matside/domain/numbers';
import { getUnitLabel, toDisplayValue } from '@matside/domain/units';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import AppText from '../AppText';
import Card from '../Card';
import LineChart from '../LineChart';
import SegmentedControl from '../SegmentedControl';

const FIELDS = {
    weightKg: { label: 'Weight', title: 'Heaviest set' },
    seconds: { label: 'Time', title: 'Longest set', unit: 's' },
    reps: { label: 'Reps', title: 'Most reps in a set', unit: 'reps' },
};

/** Charts one of `trends`, from listTrends, with a switch when there are several. */
const ExerciseTrend = ({ trends }) => {
    const units = useSelector(selectUnits);
    const [selectedField, setSelectedField] = useState(null);
    const { field, points } = trends.find(trend => trend.field === selectedField) ?? trends[0];
    const { title, unit = getUnitLabel('mass', units) } = FIELDS[field];
    const displayPoints =
        field === 'weightKg'
            ? points.map(({ date, value }) => ({ date, value: toDisplayValue(value, 'mass', units) }))
            : points;
    const [first, last] = [displayPoints[0], displayPoints.at(-1)].map(({ value }) => formatNumber(value, 2));

    return (
        <Card>
            {trends.length > 1 && (
                <SegmentedControl
                    options={trends.map(trend => ({ value: trend.field, label: FIELDS[trend.field].label }))}
                    value={field}
                    onChange={setSelectedField}
                />
            )}
            <AppText variant="smallStrong" color="onSurfaceVariant">
                {field === 'reps' ? title : `${title} (${unit})`}
            </AppText>
            <LineChart
                points={displayPoints}
                unit={unit}
                label={`${title}, from ${first} to ${last} ${unit}`}
                height={160}
            />
        </Card>
    );
};

export default ExerciseTrend;
