import {
    ACTIVE_GOAL_FIELDS,
    countWeekWorkouts,
    evaluateGoal,
    getGoalMeasurementType,
    getWorkoutCountRange,
    GOAL_LIMIT_MESSAGE,
    isRecurringGoal,
    isTargetReached,
    MAX_GOAL_COUNT,
    validateGoal,
} from '@matside/domain/goals';
import { ApiError, assertValid } from '../errors.js';
import { getStepCount } from '../models/dailyMetrics.js';
import { withUserTransaction } from '../models/database.js';
import { goalTable, listLogIntervals, listTrackedGoals } from '../models/goals.js';
import { listLatestMeasurements } from '../models/measurements.js';
import { getOwnRecord, getSubject } from './access.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

const getWorkoutCount = async (database, userId, date) =>
    countWeekWorkouts(await listLogIntervals(database, userId, getWorkoutCountRange(date)), date);

const COUNTERS_BY_TYPE = { steps: getStepCount, workoutsPerWeek: getWorkoutCount };

/** Returns the `readings` of evaluateGoal, with one statement for each kind that `goals` need. */
const loadReadings = async (database, context, user, goals) => {
    const today = getToday(context, user);
    const getCount = type =>
        goals.some(goal => goal.type === type) ? COUNTERS_BY_TYPE[type](database, user.id, today) : 0;
    return {
        today,
        latestMeasurements: goals.every(isRecurringGoal)
            ? []
            : await listLatestMeasurements(database, user.id),
        stepCount: await getCount('steps'),
        workoutCount: await getCount('workoutsPerWeek'),
    };
};

/** False once the entries that achieved `goal` have been corrected or deleted. */
const isAchievementValid = async (database, goal) => {
    if (isRecurringGoal(goal)) {
        return isTargetReached(
            goal,
            await COUNTERS_BY_TYPE[goal.type](database, goal.userId, goal.achievedOn),
        );
    }
    const measurement = goal.achievingMeasurement;
    return measurement?.type === getGoalMeasurementType(goal) && isTargetReached(goal, measurement.value);
};

/** Updates the status of the user's goals after a change to logs, measurements or daily metrics. */
export const refreshGoals = async (database, context, user) => {
    const openGoals = [];
    for (const goal of await listTrackedGoals(database, user.id)) {
        if (goal.status === 'active' || !(await isAchievementValid(database, goal))) {
            openGoals.push(goal);
        }
    }
    const readings = await loadReadings(database, context, user, openGoals);
    for (const goal of openGoals) {
        const evaluatedGoal = evaluateGoal({ ...goal, ...ACTIVE_GOAL_FIELDS }, readings);
        if (goal.status === 'achieved' || evaluatedGoal.status === 'achieved') {
            await goalTable.update(database, goal, evaluatedGoal);
        }
    }
};

const addProgress = async (database, context, user, goals) => {
    const readings = await loadReadings(database, context, user, goals);
    return goals.map(goal => evaluateGoal(goal, readings));
};

export const listGoalsWithProgress = async (context, caller, { userId, limit, cursor }) => {
    const user = await getSubject(context.pool, caller, userId);
    const page = await goalTable.listPage(context.pool, user.id, { limit, cursor });
    return { ...page, items: await addProgress(context.pool, context, user, page.items) };
};

/** Runs `writeGoal(database)`, which resolves to the goal's id, and returns that goal with its progress. */
const saveGoal = async (context, user, writeGoal) => {
    const [goal] = await withUserTransaction(context.pool, user.id, async database => {
        const id = await writeGoal(database);
        await refreshGoals(database, context, user);
        return addProgress(database, context, user, [await goalTable.find(database, id)]);
    });
    notifyParticipants(context, user, user);
    return goal;
};

const getDefaultStartValue = async (database, user, goal) => {
    if (isRecurringGoal(goal)) {
        return 0;
    }
    const measurements = await listLatestMeasurements(database, user.id);
    return measurements.find(({ type }) => type === getGoalMeasurementType(goal))?.value;
};

const assertWithinGoalLimit = async (database, user) => {
    const goalCount = (await goalTable.listAll(database, user.id)).length;
    if (goalCount > MAX_GOAL_COUNT) {
        throw new ApiError({
            status: 400,
            code: 'too_many_goals',
            detail: `User ${user.id} would have ${goalCount} goals; the limit is ${MAX_GOAL_COUNT}`,
            message: GOAL_LIMIT_MESSAGE,
        });
    }
};

export const addGoal = (context, user, input) =>
    saveGoal(context, user, async database => {
        const goal = {
            ...input,
            userId: user.id,
            measurementType: input.type === 'measurement' ? input.measurementType : null,
            startValue: input.startValue ?? (await getDefaultStartValue(database, user, input)),
            status: input.status === 'abandoned' ? 'abandoned' : 'active',
        };
        assertValid(validateGoal(goal, user.units), input);
        await insertOnce(database, goalTable, goal);
        await assertWithinGoalLimit(database, user);
        return goal.id;
    });

const getStatusFields = (goal, requestedStatus = goal.status) => {
    if (requestedStatus === 'abandoned') {
        return { ...ACTIVE_GOAL_FIELDS, status: 'abandoned' };
    }
    return goal.status === 'abandoned' ? ACTIVE_GOAL_FIELDS : {};
};

export const reviseGoal = (context, user, id, { status, ...changes }) =>
    saveGoal(context, user, async database => {
        const goal = await getOwnRecord(database, user, goalTable, id);
        assertValid(validateGoal({ ...goal, ...changes }, user.units), changes);
        await goalTable.update(database, goal, { ...changes, ...getStatusFields(goal, status) });
        return id;
    });

export const removeGoal = async (context, user, id) => {
    await goalTable.remove(context.pool, { id, userId: user.id });
    notifyParticipants(context, user, user);
};
