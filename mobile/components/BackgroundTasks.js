import useHealthSync from '../src/hooks/useHealthSync';
import useRealtimeConnection from '../src/hooks/useRealtimeConnection';
import useReminderSync from '../src/hooks/useReminderSync';
import useTimezoneSync from '../src/hooks/useTimezoneSync';
import useUnreadThreadSync from '../src/hooks/useUnreadThreadSync';
import useVideoPrefetch from '../src/hooks/useVideoPrefetch';

/** Runs the work that belongs to no screen, for as long as a user is signed in. */
const BackgroundTasks = () => {
    useTimezoneSync();
    useRealtimeConnection();
    useUnreadThreadSync();
    useReminderSync();
    useHealthSync();
    useVideoPrefetch();
    return null;
};

export default BackgroundTasks;
