import { formatNumber, sumBy } from '@matside/domain/numbers';
import { getUnitLabel, toDisplayValue } from '@matside/domain/units';
import { formatCount, formatDuration, joinDetails } from './format';
import { formatBestValue, formatSet } from './trainingFormat';

const EFFORT_LABELS = [
    'Very easy',
    'Easy',
    'Easy',
    'Moderate',
    'Moderate',
    'Challenging',
    'Hard',
    'Hard',
    'Very hard',
    'All out',
];

/** "7 of 10 · Hard". */
export const formatEffort = effort => `${effort} of 10 · ${EFFORT_LABELS[effort - 1]}`;

export const toWholeMinutes = durationSec => Math.max(1, Math.round(durationSec / 60));

/** Groups sets by exercise and block, in the order in which each group first appears. */
export const groupSets = sets => {
    const groupsByKey = new Map();
    for (const set of sets) {
        const { exerciseId, exerciseName, blockIndex } = set;
        const key = `${exerciseId}:${blockIndex ?? ''}`;
        if (!groupsByKey.has(key)) {
            groupsByKey.set(key, { key, exerciseId, exerciseName, sets: [] });
        }
        groupsByKey.get(key).sets.push(set);
    }
    return [...groupsByKey.values()];
};

const compareSets = (first, second) =>
    (second.weightKg ?? 0) - (first.weightKg ?? 0) ||
    (second.seconds ?? 0) - (first.seconds ?? 0) ||
    (second.reps ?? 0) - (first.reps ?? 0);

/** "3 sets × 12 reps", or "4 sets · top 20 kg × 10" when the sets differ or carry weight. */
export const summarizeSets = (sets, units) => {
    const count = formatCount(sets.length, 'set');
    const [topSet] = [...sets].sort(compareSets);
    if (!topSet.reps && !topSet.seconds) {
        return count;
    }
    const areEqual = sets.every(set => compareSets(set, topSet) === 0);
    if (areEqual && !topSet.weightKg) {
        return `${count} × ${formatSet(topSet, units)}`;
    }
    return joinDetails(count, `${areEqual ? '' : 'top '}${formatSet(topSet, units)}`);
};

/** Returns the figures of a log for StatRow. A workout with no weights shows its reps in place of its volume. */
export const listLogStats = ({ durationSec, sets }, units) => {
    const duration = { value: formatDuration(durationSec), label: 'Duration' };
    if (sets.length === 0) {
        return [duration];
    }
    const volumeKg = sumBy(sets, set => (set.weightKg ?? 0) * (set.reps ?? 0));
    const volume = {
        value: formatNumber(toDisplayValue(volumeKg, 'mass', units)),
        unit: getUnitLabel('mass', units),
        label: 'Lifted',
    };
    const reps = { value: formatNumber(sumBy(sets, set => set.reps ?? 0)), label: 'Reps' };
    const setCount = { value: formatNumber(sets.length), label: sets.length === 1 ? 'Set' : 'Sets' };
    return [duration, setCount, volumeKg > 0 ? volume : reps];
};

/** Returns the `headline` and `detail` of a personal best badge. */
export const describeBest = ({ title, metric, value, previousValue }, units) => ({
    headline:
        metric === 'maxReps'
            ? `${title} × ${value}`
            : `${formatBestValue({ metric, value }, units)} ${title}`,
    detail: previousValue
        ? `${formatBestValue({ metric, value: value - previousValue }, units)} more than your last best`
        : 'Your first time with weight',
});
