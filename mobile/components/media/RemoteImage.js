const RemoteImage = () => null;

export default RemoteImage;
