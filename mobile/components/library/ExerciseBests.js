import { formatNumber } from '@matside/domain/numbers';
import { formatQuantity, getUnitLabel, toDisplayValue } from '@matside/domain/units';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { selectLastPerformance, selectPersonalBests } from '../../src/store/training/selectors';
import { formatShortDate } from '../../src/utils/format';
import StatRow from '../StatRow';

const MAX_BEST_COUNT = 2;

const STAT_BUILDERS = {
    maxWeight: ({ value }, units) => ({
        value: formatNumber(toDisplayValue(value, 'mass', units), 2),
        unit: getUnitLabel('mass', units),
        label: 'Best weight',
    }),
    maxSeconds: ({ value }) => ({ value, unit: 's', label: 'Best time' }),
    maxReps: ({ value, weightKg }, units) => ({
        value,
        unit: value === 1 ? 'rep' : 'reps',
        label: weightKg ? `Best at ${formatQuantity(weightKg, 'mass', units)}` : 'Best set',
    }),
};

/** The user's bests and the date last done. Renders nothing before the first log of the exercise. */
const ExerciseBests = ({ exerciseId }) => {
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const bests = useSelector(selectPersonalBests).filter(best => best.exerciseId === exerciseId);
    const lastPerformance = useSelector(state => selectLastPerformance(state, exerciseId));
    if (!lastPerformance) {
        return null;
    }

    const bestStats = Object.entries(STAT_BUILDERS)
        .flatMap(([metric, buildStat]) =>
            bests.filter(best => best.metric === metric).map(best => buildStat(best, units)),
        )
        .slice(0, MAX_BEST_COUNT);
    return (
        <StatRow
            stats={[
                ...bestStats,
                { value: formatShortDate(lastPerformance.date, today), label: 'Last done' },
            ]}
        />
    );
};

export default ExerciseBests;
