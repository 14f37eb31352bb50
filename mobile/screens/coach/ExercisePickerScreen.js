import IconButton from '../../components/IconButton';
import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';

/** Returns an exercise to the workout editor: for a new block, or for the block `replacedBlockKey`. */
const ExercisePickerScreen = ({ navigation, route }) => {
    const { replacedBlockKey } = route.params;
    const selectExercise = exercise =>
        navigation.popTo('WorkoutEditor', { pickerResult: { exercise, replacedBlockKey } }, { merge: true });

    return (
        <Screen>
            <StackHeader
                title={replacedBlockKey ? 'Swap exercise' : 'Add an exercise'}
                trailing={
                    <IconButton
                        icon="add"
                        label="New exercise"
                        color="primary"
                        onPress={() => navigation.push('ExerciseEditor', {})}
                    />
                }
            />
            <ExerciseBrowser onSelect={selectExercise} />
        </Screen>
    );
};

export default ExercisePickerScreen;
