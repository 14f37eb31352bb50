import { useSelector } from 'react-redux';
import ContentList from '../../components/builder/ContentList';
import PreviewButton from '../../components/builder/PreviewButton';
import { returnPickerResult } from '../../components/builder/usePickerResult';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { selectContentByScope } from '../../src/store/builder/selectors';

const PICKER_REQUEST = { routeName: 'PlanEditor' };

/** Returns a workout to the plan editor: one of the library, or a new one. */
const WorkoutPickerScreen = ({ navigation, route }) => {
    const hasOwnWorkouts = useSelector(state => selectContentByScope(state, 'workouts').own.length > 0);
    return (
        <Screen>
            <StackHeader title={route.params.title} />
            <ContentList
                kind="workouts"
                initialScope={hasOwnWorkouts ? 'own' : 'builtIn'}
                editorParams={{ pickerRequest: PICKER_REQUEST }}
                renderAction={workout => <PreviewButton kind="workouts" record={workout} />}
                onSelect={workout => returnPickerResult(navigation, PICKER_REQUEST, workout)}
            />
        </Screen>
    );
};

export default WorkoutPickerScreen;
