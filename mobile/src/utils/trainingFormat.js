import { formatQuantity } from '@matside/domain/units';
import { formatCount, formatDuration, joinDetails } from './format';

export const formatSeconds = seconds => (seconds < 120 ? `${seconds} s` : formatDuration(seconds));

/** "16 kg × 10", "12 reps" or "45 s". */
export const formatSet = ({ reps, weightKg, seconds }, units) => {
    if (!weightKg) {
        return seconds ? formatSeconds(seconds) : formatCount(reps ?? 0, 'rep');
    }
    return `${formatQuantity(weightKg, 'mass', units)} × ${seconds ? formatSeconds(seconds) : (reps ?? 0)}`;
};

/** "4 sets × 10 reps", "3 sets × 45 s per side" or "10 rounds × 20 reps". */
export const formatBlockTarget = block => {
    const count =
        block.format === 'emom' ? formatCount(block.rounds, 'round') : formatCount(block.sets, 'set');
    const amount =
        block.format === 'timed'
            ? formatSeconds(block.seconds)
            : block.reps && formatCount(block.reps, 'rep');
    return amount ? `${count} × ${amount}${block.perSide ? ' per side' : ''}` : count;
};

/** The value of a personal best or of its badge: "20 kg", "14 reps" or "75 s". */
export const formatBestValue = ({ metric, value }, units) => {
    if (metric === 'maxWeight') {
        return formatQuantity(value, 'mass', units);
    }
    return metric === 'maxReps' ? formatCount(value, 'rep') : formatSeconds(value);
};

export const countExercises = workout => new Set(workout.blocks.map(block => block.exerciseId)).size;

/** "32 min · 5 exercises". */
export const formatWorkoutSummary = workout =>
    joinDetails(`${workout.estMinutes} min`, formatCount(countExercises(workout), 'exercise'));

/** "6 weeks · 4 days a week". */
export const formatPlanSummary = plan =>
    joinDetails(
        formatCount(plan.weeks, 'week'),
        `${formatCount(Math.max(1, Math.round(plan.days.length / plan.weeks)), 'day')} a week`,
    );

/** "5 of 6 workouts". */
export const formatWorkoutsDone = ({ doneDayIndexes, missedDayIndexes, pendingDayIndexes }) => {
    const totalCount = doneDayIndexes.length + missedDayIndexes.length + pendingDayIndexes.length;
    return `${doneDayIndexes.length} of ${formatCount(totalCount, 'workout')}`;
};

/** The exercise whose picture stands for the workout: its first one after the warm-up. */
export const getCoverExerciseId = workout =>
    (workout?.blocks.find(block => !block.isWarmUp) ?? workout?.blocks[0])?.exerciseId;
