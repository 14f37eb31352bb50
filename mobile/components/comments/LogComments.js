const LogComments = () => null;

export default LogComments;
