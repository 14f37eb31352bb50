import { getExpectedReminders } from '@matside/domain/reminders';
import { createSingleFlight } from '../../utils/singleFlight';
import { refreshPermission } from './actions';
import { selectReminderSources } from './selectors';

const NO_REMINDERS = { upcoming: [], elapsedIds: [] };

/**
 * Returns a function that makes the phone's reminders equal the expected ones; with no user, that is none.
 * Its first run schedules every reminder again, because Android drops the alarms of a force-stopped app
 * while Notifee still lists them.
 */
export const createReconciler = ({ dispatch, getState }, { pushGateway, clock, crashReporter }) => {
    let fingerprintsById = new Map();

    const reconcileReminders = async () => {
        const sources = selectReminderSources(getState());
        // Triggers fire by the phone's clock, so the offset from the server's does not apply.
        const { upcoming, elapsedIds } = sources.user
            ? getExpectedReminders({ ...sources, now: clock.now() })
            : NO_REMINDERS;

        const { scheduledIds, displayedIds } = await pushGateway.listIds();
        const expectedIds = [...upcoming.map(reminder => reminder.id), ...elapsedIds];
        const staleIds = [...scheduledIds, ...displayedIds].filter(id => !expectedIds.includes(id));
        if (staleIds.length > 0) {
            await pushGateway.cancel(staleIds);
        }
        if (!sources.user) {
            await pushGateway.cancelTimerCues();
            return;
        }

        // The permission decides the kind of alarm, so a change of it schedules each reminder again.
        const permission = await dispatch(refreshPermission({ shouldAsk: upcoming.length > 0 }));
        const getFingerprint = reminder => JSON.stringify([reminder, permission]);
        const isCurrent = reminder =>
            scheduledIds.includes(reminder.id) &&
            fingerprintsById.get(reminder.id) === getFingerprint(reminder);
        for (const reminder of upcoming) {
            if (!isCurrent(reminder)) {
                await pushGateway.schedule(reminder);
            }
        }
        fingerprintsById = new Map(upcoming.map(reminder => [reminder.id, getFingerprint(reminder)]));
    };

    return createSingleFlight(() => reconcileReminders().catch(crashReporter.reportError));
};
