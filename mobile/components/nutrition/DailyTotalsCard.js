const DailyTotalsCard = () => null;

export default DailyTotalsCard;
