const KEY = 'fakes/notifications';

const INITIAL_STATE = {
    permission: { status: 'granted', hasExactAlarms: true },
    scheduled: [],
    delivered: [],
    timerCues: [],
};

/**
 * A notification center that lasts across a relaunch. A scheduled reminder counts as delivered once the
 * clock reaches its timestamp. `setPermission`, `listScheduled`, `listDelivered`, `listTimerCues`,
 * `press` and `pressDone` are for tests and the console.
 */
export const createPushGateway = storage => {
    const listeners = new Set();
    const saveState = changes => storage.setItem(KEY, JSON.stringify({ ...loadState(), ...changes }));

    const loadState = () => {
        const state = { ...INITIAL_STATE, ...JSON.parse(storage.getItem(KEY)) };
        const now = Date.now();
        const dueReminders = state.scheduled.filter(reminder => reminder.timestamp <= now);
        return {
            ...state,
            scheduled: state.scheduled.filter(reminder => reminder.timestamp > now),
            delivered: [...state.delivered, ...(state.permission.status === 'granted' ? dueReminders : [])],
        };
    };

    const cancel = async ids => {
        const { scheduled, delivered } = loadState();
        const isKept = reminder => !ids.includes(reminder.id);
        saveState({ scheduled: scheduled.filter(isKept), delivered: delivered.filter(isKept) });
    };

    const setPermission = changes => saveState({ permission: { ...loadState().permission, ...changes } });

    const emitEvent = (type, id) => {
        const { data } = loadState().delivered.find(reminder => reminder.id === id);
        cancel([id]);
        listeners.forEach(listener => listener({ type, data }));
    };

    return {
        getPermission: async () => loadState().permission,
        register: async () => {
            if (loadState().permission.status === 'undetermined') {
                setPermission({ status: 'granted' });
            }
            return loadState().permission;
        },
        openSettings: async () => {},
        openAlarmSettings: async () => {},
        listIds: async () => ({
            scheduledIds: loadState().scheduled.map(({ id }) => id),
            displayedIds: loadState().delivered.map(({ id }) => id),
        }),
        schedule: async reminder =>
            saveState({
                scheduled: [...loadState().scheduled.filter(({ id }) => id !== reminder.id), reminder],
            }),
        cancel,
        scheduleTimerCues: async timerCues => saveState({ timerCues }),
        cancelTimerCues: async () => saveState({ timerCues: [] }),
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        setPermission,
        listScheduled: () =>
            loadState().scheduled.sort((first, second) => first.timestamp - second.timestamp),
        listDelivered: () => loadState().delivered,
        listTimerCues: () => loadState().timerCues,
        press: id => emitEvent('press', id),
        pressDone: id => emitEvent('done', id),
    };
};
