const ExerciseThumbnail = () => null;

export default ExerciseThumbnail;
