const LogSetList = () => null;

export default LogSetList;
