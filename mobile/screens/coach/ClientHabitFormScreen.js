import { validateHabit } from '@matside/domain/habits';
import Button from '../../components/Button';
import { parseHabitValues, toHabitValues } from '../../components/habits/HabitFields';
import HabitFormLayout from '../../components/habits/HabitFormLayout';
import useConfirmation from '../../src/hooks/useConfirmation';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard, { DISCARD_QUESTION } from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useChangeClientHabitMutation } from '../../src/store/habits/endpoints';

const ClientHabitFormScreen = ({ route }) => {
    const { habit, clientName } = route.params;
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const [changeHabit, { isLoading }] = useChangeClientHabitMutation();

    const saveChanges = async changes => {
        await changeHabit({ id: habit.id, changes }).unwrap();
        leave();
    };

    const form = useFormState({
        initialValues: toHabitValues(habit),
        parse: parseHabitValues,
        validate: validateHabit,
        onSubmit: saveChanges,
    });
    const leave = useLeaveGuard(form.isDirty);

    const toggleArchived = async () => {
        if (form.isDirty && !(await askConfirmation(DISCARD_QUESTION))) {
            return;
        }
        try {
            await saveChanges({ isArchived: !habit.isArchived });
            showSnackbar(`${habit.title} ${habit.isArchived ? 'restored' : 'archived'}`);
        } catch (error) {
            showSnackbar(error.message);
        }
    };

    return (
        <HabitFormLayout title={`${clientName}’s habit`} form={form} storedHabit={habit}>
            <Button
                label={habit.isArchived ? 'Restore habit' : 'Archive habit'}
                variant="neutral"
                disabled={isLoading}
                onPress={toggleArchived}
            />
        </HabitFormLayout>
    );
};

export default ClientHabitFormScreen;
