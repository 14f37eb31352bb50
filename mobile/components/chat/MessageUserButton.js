const MessageUserButton = () => null;

export default MessageUserButton;
