const useVideoPrefetch = () => {};

export default useVideoPrefetch;
