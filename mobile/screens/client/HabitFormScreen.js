import { validateHabit } from '@matside/domain/habits';
import { useDispatch, useSelector } from 'react-redux';
import { parseHabitValues, toHabitValues } from '../../components/habits/HabitFields';
import HabitFormLayout from '../../components/habits/HabitFormLayout';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { addHabit, changeHabit } from '../../src/store/habits/actions';
import { selectHabitById } from '../../src/store/habits/selectors';

const HabitFormScreen = ({ route }) => {
    const dispatch = useDispatch();
    const habit = useSelector(state => selectHabitById(state, route.params?.habitId));

    const form = useFormState({
        initialValues: toHabitValues(habit),
        parse: parseHabitValues,
        validate: validateHabit,
        onSubmit: async fields => {
            await dispatch(habit ? changeHabit(habit, fields) : addHabit(fields));
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return <HabitFormLayout title={habit ? 'Edit habit' : 'New habit'} form={form} storedHabit={habit} />;
};

export default HabitFormScreen;
