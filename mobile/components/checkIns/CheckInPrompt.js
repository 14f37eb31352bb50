const CheckInPrompt = () => null;

export default CheckInPrompt;
