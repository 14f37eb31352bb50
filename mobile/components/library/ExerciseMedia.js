const ExerciseMedia = () => null;

export default ExerciseMedia;
