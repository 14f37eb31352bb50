import { loadEntries } from '../storage';
import { buildWrite, saveWrite } from '../storedWrites';

/**
 * Handles Done on a habit reminder, also when no store exists: it only appends to the stored queue of the
 * user that the reminder names. The count is absolute, so handling an action twice changes nothing.
 */
export const appendHabitCheck = async (
    { keyValueStore, clock },
    { userId, habitId, date, target, title },
) => {
    const { clockOffset = 0 } = (await loadEntries(keyValueStore, userId, 'deviceValues')).values;
    const now = clock.now() + clockOffset;
    const check = {
        habitId,
        date,
        count: Number(target),
        updatedAt: new Date(now).toISOString(),
        timezone: clock.getTimezone(),
        title,
    };
    await saveWrite(keyValueStore, userId, buildWrite('setHabitCheck', check, now));
};
