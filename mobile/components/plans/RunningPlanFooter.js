import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import { leavePlan, pausePlan, resumePlan } from '../../src/store/training/scheduleActions';
import ActionFooter from '../ActionFooter';
import Button from '../Button';

const RunningPlanFooter = ({ enrollment }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();

    const handleLeave = async () => {
        const isConfirmed = await askConfirmation({
            title: `Leave ${enrollment.planTitle}?`,
            message: 'Its remaining workouts leave your schedule. Everything you logged stays.',
            confirmLabel: 'Leave plan',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(leavePlan(enrollment));
            navigation.goBack();
        }
    };

    return (
        <ActionFooter>
            <Button label="Leave" variant="neutral" isFlexible onPress={handleLeave} />
            {enrollment.status === 'paused' ? (
                <Button
                    label="Resume"
                    icon="play"
                    isFlexible
                    onPress={() => dispatch(resumePlan(enrollment))}
                />
            ) : (
                <Button
                    label="Pause"
                    icon="pause"
                    variant="secondary"
                    isFlexible
                    onPress={() => dispatch(pausePlan(enrollment))}
                />
            )}
        </ActionFooter>
    );
};

export default RunningPlanFooter;
