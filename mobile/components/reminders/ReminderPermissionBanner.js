const ReminderPermissionBanner = () => null;

export default ReminderPermissionBanner;
