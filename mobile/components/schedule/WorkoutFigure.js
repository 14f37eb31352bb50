import { useSelector } from 'react-redux';
import { selectExerciseById } from '../../src/store/training/selectors';
import { getCoverExerciseId } from '../../src/utils/trainingFormat';
import FigureImage, { hasFigureImage } from '../figure/FigureImage';

const DEFAULT_DEMONSTRATION_KEY = 'reverseLunge';

/** The figure on a hero card, in the pose of the workout's first exercise. */
const WorkoutFigure = ({ workout, style }) => {
    const exercise = useSelector(state => selectExerciseById(state, getCoverExerciseId(workout)));
    const key = exercise?.demonstrationKey;
    return (
        <FigureImage
            demonstrationKey={hasFigureImage(key) ? key : DEFAULT_DEMONSTRATION_KEY}
            palette="hero"
            style={style}
        />
    );
};

export default WorkoutFigure;
