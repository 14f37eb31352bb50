import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { logFoods, removeMeals } from '../store/nutrition/actions';
import { formatCount } from '../utils/format';
import useSnackbar from './useSnackbar';

/** Returns `addFoods(foods, { date, mealType })`, which offers an undo and resolves to whether it saved. */
const useFoodLogging = () => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    // A second tap can arrive before the foods are stored and their row leaves the screen.
    const isSavingRef = useRef(false);

    return async (foods, destination) => {
        if (isSavingRef.current) {
            return false;
        }
        isSavingRef.current = true;
        try {
            const meals = await dispatch(logFoods(foods, destination));
            showSnackbar(`${formatCount(meals.length, 'food')} added to ${destination.mealType}`, {
                label: 'Undo',
                onPress: () => dispatch(removeMeals(meals)),
            });
            return true;
        } catch {
            showSnackbar('We couldn’t save that. Try again.');
            return false;
        } finally {
            isSavingRef.current = false;
        }
    };
};

export default useFoodLogging;
