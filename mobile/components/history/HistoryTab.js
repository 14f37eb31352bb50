const HistoryTab = () => null;

export default HistoryTab;
