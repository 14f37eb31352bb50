import { useDispatch } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import useSnackbar from '../../src/hooks/useSnackbar';
import { changeHabit, removeHabit } from '../../src/store/habits/actions';
import Button from '../Button';
import Row from '../Row';

/** Archives, restores or deletes a habit. `onLeave` closes its screen. */
const HabitActions = ({ habit, onLeave }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const setArchived = isArchived => dispatch(changeHabit(habit, { isArchived }));

    const handleArchive = () => {
        onLeave();
        setArchived(true);
        showSnackbar(`${habit.title} archived`, { label: 'Undo', onPress: () => setArchived(false) });
    };

    const confirmHabitDeletion = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Delete this habit?',
            message: 'Its history goes with it. The badges you earned stay.',
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            onLeave();
            dispatch(removeHabit(habit));
        }
    };

    const archiveProps = habit.isArchived
        ? { label: 'Restore habit', variant: 'secondary', onPress: () => setArchived(false) }
        : { label: 'Archive habit', variant: 'neutral', onPress: handleArchive };

    return (
        <Row>
            <Button isCompact isFlexible {...archiveProps} />
            <Button
                label="Delete habit"
                variant="danger"
                isCompact
                isFlexible
                onPress={confirmHabitDeletion}
            />
        </Row>
    );
};

export default HabitActions;
