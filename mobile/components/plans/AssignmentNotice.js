import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import { leavePlan } from '../../src/store/training/scheduleActions';
import Notice from '../Notice';

/** Says that a plan is assigned and not started, and lets the client decline it. */
const AssignmentNotice = ({ assignment }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();

    const declinePlan = async () => {
        const isConfirmed = await askConfirmation({
            title: `Decline ${assignment.planTitle}?`,
            message: 'It leaves your list. Your coach can assign it again.',
            confirmLabel: 'Decline plan',
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.goBack();
            dispatch(leavePlan(assignment));
        }
    };

    return (
        <Notice
            tone="accent"
            icon="person-outline"
            message="Picked for you. Start when you’re ready."
            action={{ label: 'Decline', onPress: declinePlan }}
        />
    );
};

export default AssignmentNotice;
