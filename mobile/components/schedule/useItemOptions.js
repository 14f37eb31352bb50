import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import useSnackbar from '../../src/hooks/useSnackbar';
import useStartWorkout from '../../src/hooks/useStartWorkout';
import {
    changeItem,
    completeActivity,
    removeActivity,
    skipItem,
} from '../../src/store/training/scheduleActions';
import ActionSheet from '../ActionSheet';
import RescheduleSheet from './RescheduleSheet';

/** Returns `openOptions(item)`, and the sheets that the caller renders for it. */
const useItemOptions = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const startWorkout = useStartWorkout();
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const [openItem, setOpenItem] = useState(null);
    const [rescheduling, setRescheduling] = useState(null);

    const handleSkip = async item => {
        await dispatch(skipItem(item));
        showSnackbar(`Skipped ${item.title}`, {
            label: 'Undo',
            onPress: () => dispatch(changeItem(item, { date: item.date })),
        });
    };

    const confirmRemoval = async item => {
        const question = {
            title: 'Delete this activity?',
            message: `${item.title} will leave your schedule.`,
        };
        if (await askConfirmation({ ...question, confirmLabel: 'Delete', isDestructive: true })) {
            dispatch(removeActivity(item));
        }
    };

    const listWorkoutActions = item => {
        const workoutParams = { workoutId: item.refId, scheduledItemId: item.id };
        return [
            { label: 'Start now', icon: 'play-outline', onPress: () => startWorkout(workoutParams) },
            {
                label: 'See the exercises',
                description: 'Short on time? Trim it to fit',
                icon: 'list-outline',
                onPress: () => navigation.navigate('WorkoutPreview', workoutParams),
            },
            {
                label: 'I already did it',
                description: 'Log it without the player',
                icon: 'checkmark-outline',
                onPress: () => navigation.navigate('LogForm', { scheduledItemId: item.id }),
            },
            {
                label: 'Move this workout',
                icon: 'calendar-outline',
                onPress: () => setRescheduling({ item, isShift: false }),
            },
            !item.isSkipped && {
                label: 'Shift the rest of the plan',
                description: 'Move this and every later workout',
                icon: 'play-forward-outline',
                onPress: () => setRescheduling({ item, isShift: true }),
            },
            item.status === 'pending' && {
                label: 'Skip',
                description: 'Counts as missed',
                icon: 'close-outline',
                onPress: () => handleSkip(item),
            },
        ];
    };

    const listActivityActions = item => [
        { label: 'Mark as done', icon: 'checkmark-outline', onPress: () => dispatch(completeActivity(item)) },
        {
            label: 'Edit or move',
            icon: 'create-outline',
            onPress: () => navigation.navigate('ActivityForm', { itemId: item.id }),
        },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => confirmRemoval(item) },
    ];

    const sheets = (
        <>
            {openItem && (
                <ActionSheet
                    title={openItem.title}
                    message={openItem.notes}
                    actions={
                        openItem.kind === 'workout'
                            ? listWorkoutActions(openItem)
                            : listActivityActions(openItem)
                    }
                    onClose={() => setOpenItem(null)}
                />
            )}
            {rescheduling && <RescheduleSheet {...rescheduling} onClose={() => setRescheduling(null)} />}
        </>
    );

    return { openOptions: setOpenItem, sheets };
};

export default useItemOptions;
