import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectWorkoutsById } from '../../src/store/training/selectors';
import { joinDetails } from '../../src/utils/format';
import { formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const OverviewWeek = ({ plan, week }) => {
    const navigation = useNavigation();
    const workoutsById = useSelector(selectWorkoutsById);
    const days = plan.days.filter(day => day.week === week && workoutsById[day.workoutId]);
    return (
        <>
            <SectionHeader title={`Week ${week}`} aside={days.length === 0 && 'Rest week'} />
            {days.length > 0 && (
                <ListCard>
                    {days.map(({ day, workoutId }) => (
                        <ListRow
                            key={day}
                            title={workoutsById[workoutId].title}
                            subtitle={joinDetails(
                                `Day ${day}`,
                                formatWorkoutSummary(workoutsById[workoutId]),
                            )}
                            leading={
                                <ExerciseThumbnail exerciseId={getCoverExerciseId(workoutsById[workoutId])} />
                            }
                            onPress={() => navigation.push('WorkoutOverview', { workoutId })}
                        />
                    ))}
                </ListCard>
            )}
        </>
    );
};

export default OverviewWeek;
