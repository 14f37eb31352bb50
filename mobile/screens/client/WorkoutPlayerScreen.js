import { useSelector } from 'react-redux';
import WorkoutPlayer from '../../components/player/WorkoutPlayer';
import Screen from '../../components/Screen';
import { selectWorkoutSession } from '../../src/store/player/selectors';

// Finishing or discarding ends the session while this screen is still animating out.
const WorkoutPlayerScreen = () => {
    const hasSession = useSelector(state => selectWorkoutSession(state) !== null);
    return hasSession ? <WorkoutPlayer /> : <Screen />;
};

export default WorkoutPlayerScreen;
