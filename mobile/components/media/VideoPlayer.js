const VideoPlayer = () => null;

export default VideoPlayer;
