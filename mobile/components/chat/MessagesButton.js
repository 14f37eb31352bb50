const MessagesButton = () => null;

export default MessagesButton;
