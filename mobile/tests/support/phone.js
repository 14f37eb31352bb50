import { render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { createFakeServices } from '../../dev/fakes';
import { createMemoryStorage } from '../../dev/fakes/keyValueStore';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/lifecycle';
import { selectSession } from '../../src/store/session';
import { synchronize } from '../../src/store/sync';

export const WINDOW_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const buildUser = fields => ({
    id: '00000000-0000-4000-8000-000000000001',
    email: 'nora@example.com',
    role: 'client',
    displayName: 'Nora',
    units: 'metric',
    timezone: 'UTC',
    coachId: null,
    coachName: null,
    coachConnectionId: null,
    connectCode: null,
    preferredWorkoutTime: '18:00',
    reminderMinutes: 30,
    hasWorkoutReminders: true,
    hasHabitReminders: true,
    hasMessageEmails: true,
    injuries: '',
    equipment: [],
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
});

/** Resets the fake API to the given data, and returns the services of a phone that is signed in to it. */
export const createSignedInServices = async (api, { user = buildUser(), ...data } = {}) => {
    const services = createFakeServices({ apiUrl: api.url, storage: createMemoryStorage() });
    services.clock.getTimezone = () => user.timezone;
    await services.tokenStore.save({ ...(await api.reset({ user, ...data })), userId: user.id });
    return services;
};

let stopApp = null;

afterEach(() => {
    stopApp?.();
    stopApp = null;
});

/** Starts the store with no screens, and resolves after its first sync. Calling it again is a relaunch. */
export const launchStore = async services => {
    stopApp?.();
    const store = createAppStore(services);
    stopApp = store.dispatch(startApp());
    await waitFor(() => expect(selectSession(store.getState()).status).not.toBe('starting'));
    await store.dispatch(synchronize());
    return store;
};

/** Renders the whole app. The outer provider supplies the insets that a phone would measure. */
export const launchApp = services =>
    render(
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <App services={services} />
        </SafeAreaProvider>,
    );
