import { returnPickerResult } from '../../components/builder/usePickerResult';
import IconButton from '../../components/IconButton';
import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';

/** Returns an exercise to the editor of `pickerRequest`: one of the library or, if `canCreate`, a new one. */
const ExercisePickerScreen = ({ navigation, route }) => {
    const { title, pickerRequest, canCreate } = route.params;
    return (
        <Screen>
            <StackHeader
                title={title}
                trailing={
                    canCreate && (
                        <IconButton
                            icon="add"
                            label="New exercise"
                            color="primary"
                            onPress={() => navigation.push('ExerciseEditor', { pickerRequest })}
                        />
                    )
                }
            />
            <ExerciseBrowser onSelect={exercise => returnPickerResult(navigation, pickerRequest, exercise)} />
        </Screen>
    );
};

export default ExercisePickerScreen;
