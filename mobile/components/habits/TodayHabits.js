const TodayHabits = () => null;

export default TodayHabits;
