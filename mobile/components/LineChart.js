const LineChart = () => null;

export default LineChart;
