const AppErrorBoundary = ({ children }) => children;

export default AppErrorBoundary;
