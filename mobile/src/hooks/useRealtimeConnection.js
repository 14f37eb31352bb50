const useRealtimeConnection = () => {};

export default useRealtimeConnection;
