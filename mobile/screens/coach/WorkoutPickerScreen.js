import { useSelector } from 'react-redux';
import ContentList from '../../components/builder/ContentList';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { selectContentByScope } from '../../src/store/builder/selectors';

/** Returns a workout to the plan editor. */
const WorkoutPickerScreen = ({ navigation, route }) => {
    const hasOwnWorkouts = useSelector(state => selectContentByScope(state, 'workouts').own.length > 0);
    return (
        <Screen>
            <StackHeader title={route.params.title} />
            <ContentList
                kind="workouts"
                initialScope={hasOwnWorkouts ? 'own' : 'builtIn'}
                onSelect={({ id }) =>
                    navigation.popTo('PlanEditor', { pickerResult: { workoutId: id } }, { merge: true })
                }
            />
        </Screen>
    );
};

export default WorkoutPickerScreen;
