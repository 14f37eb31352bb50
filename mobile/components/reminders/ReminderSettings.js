const ReminderSettings = () => null;

export default ReminderSettings;
