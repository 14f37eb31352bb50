const ResumeWorkoutCard = () => null;

export default ResumeWorkoutCard;
