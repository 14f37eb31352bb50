import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useServices } from '../services/context';
import { completeHabitFromReminder } from '../store/reminders/actions';
import { createReconciler } from '../store/reminders/reconciler';
import { selectReminderSources } from '../store/reminders/selectors';
import { selectUserId } from '../store/session';
import useIdleSelector from './useIdleSelector';

const openReminder = (navigation, { kind, refId, scheduledItemId }) => {
    if (kind === 'workout') {
        navigation.navigate('WorkoutPreview', { workoutId: refId, scheduledItemId });
    } else {
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
};

/** Keeps the phone's reminders equal to the schedule and the habits, and handles presses on them. */
const useReminderSync = () => {
    const store = useStore();
    const services = useServices();
    const navigation = useNavigation();
    const sources = useIdleSelector(selectReminderSources);
    const [reconcileReminders] = useState(() => createReconciler(store, services));

    useEffect(() => {
        reconcileReminders();
    }, [reconcileReminders, sources]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                reconcileReminders();
            }
        });
        return () => {
            subscription.remove();
            // When the session has ended, this cancels everything of its user.
            reconcileReminders();
        };
    }, [reconcileReminders]);

    useEffect(
        () =>
            services.pushGateway.subscribe(async ({ type, data }) => {
                if (data.userId !== selectUserId(store.getState())) {
                    return;
                }
                if (type === 'done') {
                    await store.dispatch(completeHabitFromReminder(data));
                } else {
                    openReminder(navigation, data);
                }
            }),
        [navigation, services, store],
    );
};

export default useReminderSync;
