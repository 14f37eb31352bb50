import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';

const LogExercisePickerScreen = ({ navigation }) => (
    <Screen>
        <StackHeader title="Add an exercise" />
        <ExerciseBrowser
            onSelect={exercise =>
                navigation.popTo('LogForm', { pickedExerciseId: exercise.id }, { merge: true })
            }
        />
    </Screen>
);

export default LogExercisePickerScreen;
