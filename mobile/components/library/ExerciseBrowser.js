const ExerciseBrowser = () => null;

export default ExerciseBrowser;
