const NotificationsButton = () => null;

export default NotificationsButton;
