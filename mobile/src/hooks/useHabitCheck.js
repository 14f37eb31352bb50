import { getCountAfterTap, getTargetOnDate } from '@matside/domain/habits';
import { useDispatch, useSelector } from 'react-redux';
import { setHabitCount } from '../store/habits/actions';
import { selectHabitCount } from '../store/habits/selectors';
import useSnackbar from './useSnackbar';

const describeCount = (count, target) => {
    if (target > 1) {
        return `${count} of ${target}`;
    }
    return count > 0 ? 'done' : 'unchecked';
};

/** Returns the state of `habit` on `date`, `setCount(count)`, and `handleTap`, which offers an undo. */
const useHabitCheck = (habit, date) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const count = useSelector(state => selectHabitCount(state, habit.id, date));
    const target = getTargetOnDate(habit, date);

    const setCount = newCount =>
        dispatch(setHabitCount(habit, date, newCount)).catch(() =>
            showSnackbar('We couldn’t save that. Try again.'),
        );

    const handleTap = () => {
        const newCount = getCountAfterTap(count, target);
        showSnackbar(`${habit.title}: ${describeCount(newCount, target)}`, {
            label: 'Undo',
            onPress: () => setCount(count),
        });
        setCount(newCount);
    };

    return { count, target, isMet: count >= target, setCount, handleTap };
};

export default useHabitCheck;
