import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLeavePlan from '../../src/hooks/useLeavePlan';
import useStartWorkout from '../../src/hooks/useStartWorkout';
import { selectNextWorkoutItem } from '../../src/store/training/planSelectors';
import { pausePlan, resumePlan } from '../../src/store/training/scheduleActions';
import { sizes } from '../../src/theme';
import ActionFooter from '../ActionFooter';
import ActionSheet from '../ActionSheet';
import Button from '../Button';
import IconButton from '../IconButton';

const RunningPlanFooter = ({ enrollment }) => {
    const dispatch = useDispatch();
    const startWorkout = useStartWorkout();
    const confirmLeaving = useLeavePlan(enrollment);
    const nextItem = useSelector(state => selectNextWorkoutItem(state, { enrollmentId: enrollment.id }));
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isPaused = enrollment.status === 'paused';

    const actions = [
        !isPaused && {
            label: 'Pause plan',
            description: 'Nothing counts as missed until you resume',
            icon: 'pause-outline',
            onPress: () => dispatch(pausePlan(enrollment)),
        },
        { label: 'Leave plan', icon: 'exit-outline', isDestructive: true, onPress: confirmLeaving },
    ];

    return (
        <ActionFooter>
            <IconButton
                icon="ellipsis-horizontal"
                label="Pause or leave"
                fill="surfaceMuted"
                size={sizes.control}
                onPress={() => setIsMenuOpen(true)}
            />
            {isPaused ? (
                <Button
                    label="Resume plan"
                    icon="play"
                    isFlexible
                    onPress={() => dispatch(resumePlan(enrollment))}
                />
            ) : (
                <Button
                    label="Start next workout"
                    icon="play"
                    isFlexible
                    disabled={!nextItem}
                    onPress={() => startWorkout({ workoutId: nextItem.refId, scheduledItemId: nextItem.id })}
                />
            )}
            {isMenuOpen && (
                <ActionSheet
                    title={enrollment.planTitle}
                    actions={actions}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </ActionFooter>
    );
};

export default RunningPlanFooter;
