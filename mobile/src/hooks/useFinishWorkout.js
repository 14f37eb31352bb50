import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { finishWorkoutSession } from '../store/player/actions';
import { selectIsComplete, selectWorkoutSession } from '../store/player/selectors';
import { countSessionSets } from '../store/player/steps';
import { formatCount } from '../utils/format';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

const confirmFinish = (state, askConfirmation) => {
    const { doneCount, totalCount } = countSessionSets(selectWorkoutSession(state));
    return (
        (doneCount > 0 && selectIsComplete(state)) ||
        askConfirmation({
            title: 'Finish early?',
            message:
                doneCount > 0
                    ? `You’ve logged ${doneCount} of ${formatCount(totalCount, 'set')}. We’ll save what you did.`
                    : 'You haven’t logged a set yet, so only your time will be saved.',
            confirmLabel: 'Finish and save',
            cancelLabel: 'Keep going',
        })
    );
};

/** Returns a function that saves the workout in progress and opens its summary. It asks if sets are left. */
const useFinishWorkout = () => {
    const store = useStore();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const isSavingRef = useRef(false);

    return useCallback(async () => {
        if (!(await confirmFinish(store.getState(), askConfirmation)) || isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        try {
            const logId = await store.dispatch(finishWorkoutSession());
            // Going back from the summary must not reach a preview that offers the same workout again.
            const [tabsRoute] = navigation.getState().routes;
            navigation.reset({
                index: 1,
                routes: [tabsRoute, { name: 'WorkoutSummary', params: { logId } }],
            });
        } catch {
            isSavingRef.current = false;
            showSnackbar('We couldn’t save your workout. Try again.');
        }
    }, [store, navigation, askConfirmation, showSnackbar]);
};

export default useFinishWorkout;
