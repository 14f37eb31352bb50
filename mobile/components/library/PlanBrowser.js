const PlanBrowser = () => null;

export default PlanBrowser;
