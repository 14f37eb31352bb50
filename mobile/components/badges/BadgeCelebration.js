const BadgeCelebration = () => null;

export default BadgeCelebration;
