import { toLocalDateTime } from '@matside/domain/timezones';
import { formatShortDate } from './format';

export const PROVIDER_NAMES = { appleHealth: 'Apple Health', healthConnect: 'Health Connect' };

/** "From Apple Health" for an imported record, and null for a manual one. */
export const describeImport = ({ source, provider }) =>
    source === 'device' ? `From ${PROVIDER_NAMES[provider] ?? 'your health app'}` : null;

/** "7 h 20 min". */
export const formatSleep = minutes => `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

/** "7:20". */
export const formatSleepClock = minutes =>
    `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** "today at 17:12" or "9 Jan". */
export const formatSyncTime = (timestamp, today, timezone) => {
    const { date, time } = toLocalDateTime(timestamp, timezone);
    return date === today ? `today at ${time}` : formatShortDate(date, today);
};
