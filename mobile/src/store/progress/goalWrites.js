import { ACTIVE_GOAL_FIELDS } from '@matside/domain/goals';
import { createGoal, deleteGoal, replaceGoal } from '../../api/goals';
import { getGoalTitle } from '../../utils/progressFormat';
import { goals } from './collections';

const describeGoalWrite = goal => `Goal: ${getGoalTitle(goal)}`;

// Each payload is the whole goal. Selectors mark an active goal as achieved when it has reached its target.
export const goalWriteTypes = {
    createGoal: {
        isCreate: true,
        send: createGoal,
        apply: (records, goal) => {
            if (!goals.find(records, goal.id)) {
                goals.set(records, goal);
            }
        },
        describe: describeGoalWrite,
        correctionScreen: 'GoalForm',
    },
    replaceGoal: {
        send: replaceGoal,
        apply: (records, { id, startValue, targetValue, deadline, status }) => {
            const storedGoal = goals.find(records, id);
            const isStillAchieved = status === 'achieved' && storedGoal?.targetValue === targetValue;
            const statusFields = status === 'abandoned' ? { status } : !isStillAchieved && ACTIVE_GOAL_FIELDS;
            goals.update(records, id, { startValue, targetValue, deadline, ...statusFields });
        },
        describe: describeGoalWrite,
        correctionScreen: 'GoalForm',
    },
    deleteGoal: {
        send: deleteGoal,
        apply: (records, { id }) => goals.remove(records, id),
        describe: goal => `Delete goal: ${getGoalTitle(goal)}`,
    },
};
