const useHealthSync = () => {};

export default useHealthSync;
