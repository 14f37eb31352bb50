import { useSelector } from 'react-redux';
import OverviewFooter from '../../components/builder/OverviewFooter';
import OverviewHeading from '../../components/builder/OverviewHeading';
import EmptyState from '../../components/EmptyState';
import { formatEquipment } from '../../components/library/filterOptions';
import BlockList from '../../components/player/BlockList';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { selectExercisesById, selectWorkoutById } from '../../src/store/training/selectors';
import { formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';

const WorkoutOverview = ({ workout }) => {
    const exercisesById = useSelector(selectExercisesById);
    const equipment = new Set(
        workout.blocks.flatMap(block => exercisesById[block.exerciseId]?.equipment ?? []),
    );
    return (
        <>
            <OverviewHeading
                coverExerciseId={getCoverExerciseId(workout)}
                title={workout.title}
                summary={formatWorkoutSummary(workout)}
                facts={[{ icon: 'barbell-outline', label: formatEquipment([...equipment]) }]}
            />
            <BlockList blocks={workout.blocks} />
        </>
    );
};

/** Shows a workout without editing it. `hasActions` adds the footer. */
const WorkoutOverviewScreen = ({ route }) => {
    const { workoutId, hasActions } = route.params;
    const workout = useSelector(state => selectWorkoutById(state, workoutId));
    return (
        <Screen>
            <StackHeader title="Workout" />
            <ScreenScrollView>
                {workout ? (
                    <WorkoutOverview workout={workout} />
                ) : (
                    <EmptyState
                        icon="barbell-outline"
                        tone="neutral"
                        title="Not in your library"
                        message="Another coach built this workout. You’ll see its sets once it is logged."
                    />
                )}
            </ScreenScrollView>
            {hasActions && <OverviewFooter kind="workouts" recordId={workoutId} />}
        </Screen>
    );
};

export default WorkoutOverviewScreen;
