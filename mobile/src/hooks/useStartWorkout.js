import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { startWorkoutSession } from '../store/player/actions';
import { selectWorkoutSession } from '../store/player/selectors';
import { countSessionSets } from '../store/player/steps';
import { selectWorkoutById } from '../store/training/selectors';
import { formatCount } from '../utils/format';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

const isSameWorkout = ({ log }, { workoutId, scheduledItemId = null, shortenedToMinutes }) =>
    log.workoutId === workoutId &&
    log.scheduledItemId === scheduledItemId &&
    (shortenedToMinutes === undefined || shortenedToMinutes === log.shortenedToMinutes);

/**
 * Returns `startWorkout({ workoutId, scheduledItemId, shortenedToMinutes })`, which opens the player.
 * It resumes that workout if it is in progress, and asks before it replaces one that has logged sets.
 */
const useStartWorkout = () => {
    const store = useStore();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();

    const confirmReplacement = session => {
        const { doneCount } = countSessionSets(session);
        return (
            doneCount === 0 ||
            askConfirmation({
                title: 'Start a new workout?',
                message: `${session.log.title} is still in progress. Starting a new workout discards its ${formatCount(doneCount, 'logged set')}.`,
                confirmLabel: 'Discard and start',
                cancelLabel: 'Keep it',
                isDestructive: true,
            })
        );
    };

    return async options => {
        const session = selectWorkoutSession(store.getState());
        if (session && isSameWorkout(session, options)) {
            navigation.navigate('WorkoutPlayer');
        } else if (!selectWorkoutById(store.getState(), options.workoutId)) {
            showSnackbar('This workout isn’t on your phone yet. Go online and try again.');
        } else if (!session || (await confirmReplacement(session))) {
            store
                .dispatch(startWorkoutSession(options))
                .catch(() => showSnackbar('We couldn’t save this workout on your phone.'));
            navigation.navigate('WorkoutPlayer');
        }
    };
};

export default useStartWorkout;
