const DailyMetricsCard = () => null;

export default DailyMetricsCard;
