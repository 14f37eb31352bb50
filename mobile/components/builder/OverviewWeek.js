import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectWorkoutsById } from '../../src/store/training/selectors';
import { getCoverExerciseId } from '../../src/utils/trainingFormat';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const OverviewWeek = ({ plan, week }) => {
    const navigation = useNavigation();
    const workoutsById = useSelector(selectWorkoutsById);
    const days = plan.days.filter(day => day.week === week && workoutsById[day.workoutId]);

    const renderDay = ({ day, workoutId }) => {
        const workout = workoutsById[workoutId];
        return (
            <ListRow
                key={day}
                title={workout.title}
                subtitle={`Day ${day} · ${workout.estMinutes} min`}
                leading={<ExerciseThumbnail exerciseId={getCoverExerciseId(workout)} />}
                onPress={() => navigation.push('WorkoutOverview', { workoutId })}
            />
        );
    };

    return (
        <>
            <SectionHeader title={`Week ${week}`} aside={days.length === 0 && 'Rest week'} />
            {days.length > 0 && <ListCard>{days.map(renderDay)}</ListCard>}
        </>
    );
};

export default OverviewWeek;
