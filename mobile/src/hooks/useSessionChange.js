import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { changeWorkoutSession } from '../store/player/actions';
import useSnackbar from './useSnackbar';

/** Returns `changeSession(change, options)`, where `change` is from store/player/sessionChanges.js. */
const useSessionChange = () => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    return useCallback(
        (change, options) => {
            dispatch(changeWorkoutSession(change, options)).catch(() =>
                showSnackbar('We couldn’t save that on your phone. Keep Matside open until you finish.'),
            );
        },
        [dispatch, showSnackbar],
    );
};

export default useSessionChange;
