const useReminderSync = () => {};

export default useReminderSync;
