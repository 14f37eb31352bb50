import { useDispatch } from 'react-redux';
import { discardWorkoutSession } from '../store/player/actions';
import useConfirmation from './useConfirmation';

/** Returns a function that asks, discards the workout in progress, and resolves to whether it did. */
const useDiscardWorkout = () => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    return async () => {
        const isConfirmed = await askConfirmation({
            title: 'Discard this workout?',
            message: 'The sets you logged will be lost. You can start the workout again at any time.',
            confirmLabel: 'Discard it',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(discardWorkoutSession());
        }
        return isConfirmed;
    };
};

export default useDiscardWorkout;
