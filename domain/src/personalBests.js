// A performance is what one log holds for one exercise:
// `{ logId, exerciseId, exerciseName, startedAt, date, sets }`.

// Converting between kg and lb leaves differences that no scale shows.
const WEIGHT_TOLERANCE_KG = 0.001;

const getLoad = ({ weightKg }) => weightKg ?? 0;

const isPerformed = set => set.reps > 0 || set.seconds > 0;

export const listPerformances = log => {
    const performancesByExerciseId = new Map();
    for (const { exerciseId, exerciseName, reps, weightKg, seconds } of log.sets.filter(isPerformed)) {
        if (!performancesByExerciseId.has(exerciseId)) {
            const { id: logId, startedAt, date } = log;
            performancesByExerciseId.set(exerciseId, {
                logId,
                exerciseId,
                exerciseName,
                startedAt,
                date,
                sets: [],
            });
        }
        performancesByExerciseId.get(exerciseId).sets.push({ reps, weightKg, seconds });
    }
    return [...performancesByExerciseId.values()];
};

// In order of precedence for the badge. `best` is undefined until the metric has a baseline.
const METRICS = {
    maxWeight: {
        getValue: getLoad,
        isBetter: (set, best) => getLoad(set) > (best?.value ?? 0) + WEIGHT_TOLERANCE_KG,
    },
    maxReps: {
        getValue: set => set.reps,
        isBetter: (set, best) =>
            set.reps > (best?.value ?? 0) && getLoad(set) >= (best?.weightKg ?? 0) - WEIGHT_TOLERANCE_KG,
    },
    maxSeconds: {
        getValue: set => set.seconds,
        isBetter: (set, best) => set.seconds > (best?.value ?? 0),
    },
};

const findNewBest = (metric, performance, best) => {
    const { getValue, isBetter } = METRICS[metric];
    const [topSet] = performance.sets
        .filter(set => isBetter(set, best))
        .sort((first, second) => getValue(second) - getValue(first) || getLoad(second) - getLoad(first));
    if (!topSet) {
        return null;
    }
    return {
        exerciseId: performance.exerciseId,
        exerciseName: performance.exerciseName,
        metric,
        value: getValue(topSet),
        weightKg: topSet.weightKg ?? null,
        achievedAt: performance.startedAt,
        logId: performance.logId,
        previous: best ? { value: best.value, weightKg: best.weightKg, achievedAt: best.achievedAt } : null,
    };
};

const toBadge = (best, date) => ({
    kind: 'personalBest',
    refId: best.exerciseId,
    logId: best.logId,
    title: best.exerciseName,
    metric: best.metric,
    value: best.value,
    previousValue: best.previous?.value ?? null,
    earnedAt: best.achievedAt,
    date,
});

/**
 * Compares a performance with `bests`, the bests of its exercise before it. Returns the bests after
 * it, and the one badge that it earns or null. A baseline earns none; adding weight to bodyweight does.
 */
export const applyPerformance = (bests, performance) => {
    const newBests = Object.keys(METRICS)
        .map(metric =>
            findNewBest(
                metric,
                performance,
                bests.find(best => best.metric === metric),
            ),
        )
        .filter(Boolean);
    const keptBests = bests.filter(best => !newBests.some(({ metric }) => metric === best.metric));
    const improvedBest = newBests.find(
        best => best.previous || (best.metric === 'maxWeight' && bests.length > 0),
    );
    return {
        bests: [...keptBests, ...newBests],
        badge: improvedBest ? toBadge(improvedBest, performance.date) : null,
    };
};

/** Applies performances of any exercises, which must be in `startedAt` order, on top of `initialBests`. */
export const replayPerformances = (initialBests, performances) => {
    let bests = initialBests;
    const badges = [];
    for (const performance of performances) {
        const isSameExercise = best => best.exerciseId === performance.exerciseId;
        const result = applyPerformance(bests.filter(isSameExercise), performance);
        bests = [...bests.filter(best => !isSameExercise(best)), ...result.bests];
        if (result.badge) {
            badges.push(result.badge);
        }
    }
    return { bests, badges };
};
