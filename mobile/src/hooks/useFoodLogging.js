import { useDispatch } from 'react-redux';
import { logFoods, removeMeals } from '../store/nutrition/actions';
import { formatCount } from '../utils/format';
import useSnackbar from './useSnackbar';

/** Returns `addFoods(foods, { date, mealType })`, which offers an undo and resolves to whether it saved. */
const useFoodLogging = () => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();

    return async (foods, destination) => {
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
        }
    };
};

export default useFoodLogging;
