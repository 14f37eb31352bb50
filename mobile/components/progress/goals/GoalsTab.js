import { GOAL_LIMIT_MESSAGE, MAX_GOAL_COUNT } from '@matside/domain/goals';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import useSnackbar from '../../../src/hooks/useSnackbar';
import { selectUnits } from '../../../src/store/account/selectors';
import { selectToday } from '../../../src/store/environment';
import { selectGoals } from '../../../src/store/progress/selectors';
import EmptyState from '../../EmptyState';
import TabBody from '../TabBody';
import GoalList from './GoalList';
import GoalMenu from './GoalMenu';

const WRITE_TYPES = ['createGoal', 'replaceGoal', 'deleteGoal'];

const GoalsTab = () => {
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const goals = useSelector(selectGoals);
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const [selectedId, setSelectedId] = useState(null);
    const selectedGoal = goals.find(goal => goal.id === selectedId);
    const hasGoals = goals.length > 0;

    const newGoalAction = {
        label: 'New goal',
        icon: 'add',
        onPress: () =>
            goals.length < MAX_GOAL_COUNT
                ? navigation.navigate('GoalForm')
                : showSnackbar(GOAL_LIMIT_MESSAGE),
    };

    return (
        <TabBody
            failedWriteTypes={WRITE_TYPES}
            action={hasGoals && { ...newGoalAction, variant: 'secondary' }}
        >
            {hasGoals ? (
                <GoalList
                    goals={goals}
                    units={units}
                    today={today}
                    onSelect={goal => setSelectedId(goal.id)}
                />
            ) : (
                <EmptyState
                    icon="flag-outline"
                    title="No goals yet"
                    message="Pick a weight, a measurement, weekly workouts or daily steps, and watch the bar fill."
                    action={newGoalAction}
                />
            )}
            {selectedGoal && <GoalMenu goal={selectedGoal} onClose={() => setSelectedId(null)} />}
        </TabBody>
    );
};

export default GoalsTab;
