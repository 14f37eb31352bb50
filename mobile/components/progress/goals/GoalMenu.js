import { getGoalMeasurementType } from '@matside/domain/goals';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useConfirmation from '../../../src/hooks/useConfirmation';
import useSnackbar from '../../../src/hooks/useSnackbar';
import { changeGoal, removeGoal } from '../../../src/store/progress/actions';
import { getGoalTitle } from '../../../src/utils/progressFormat';
import ActionSheet from '../../ActionSheet';

const GoalMenu = ({ goal, onClose }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const measurementType = getGoalMeasurementType(goal);
    const isAbandoned = goal.status === 'abandoned';
    const isComplete = goal.status === 'achieved' && Boolean(measurementType);

    const setStatus = status => dispatch(changeGoal({ ...goal, status }));

    const handleAbandon = async () => {
        await setStatus('abandoned');
        showSnackbar('Moved to past goals', { label: 'Undo', onPress: () => setStatus('active') });
    };

    const confirmGoalDeletion = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Delete this goal?',
            message: 'Your measurements, steps and workouts stay as they are.',
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(removeGoal(goal));
        }
    };

    const actions = [
        goal.status === 'active' &&
            measurementType && {
                label: 'Add measurement',
                icon: 'add',
                onPress: () => navigation.navigate('MeasurementForm', { type: measurementType }),
            },
        !isAbandoned &&
            goal.type === 'steps' && {
                label: 'Open Devices',
                description: 'Your steps come from a linked phone or watch',
                icon: 'watch-outline',
                onPress: () => navigation.navigate('Devices'),
            },
        !isAbandoned && {
            label: 'Edit goal',
            icon: 'create-outline',
            onPress: () => navigation.navigate('GoalForm', { goalId: goal.id }),
        },
        isAbandoned && { label: 'Resume goal', icon: 'play-outline', onPress: () => setStatus('active') },
        !isAbandoned &&
            !isComplete && {
                label: 'Abandon goal',
                description: 'You can pick it up again later',
                icon: 'archive-outline',
                onPress: handleAbandon,
            },
        { label: 'Delete goal', icon: 'trash-outline', isDestructive: true, onPress: confirmGoalDeletion },
    ];

    return <ActionSheet title={getGoalTitle(goal)} actions={actions} onClose={onClose} />;
};

export default GoalMenu;
