const ShareWorkoutButton = () => null;

export default ShareWorkoutButton;
