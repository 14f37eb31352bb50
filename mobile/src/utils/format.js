import { countDaysBetween } from '@matside/domain/dates';
import { formatNumber } from '@matside/domain/numbers';
import { toLocalDateTime } from '@matside/domain/timezones';
import moment from 'moment';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a `YYYY-MM-DD` date with a moment pattern. */
export const formatCalendarDate = (date, pattern = 'D MMM') => moment.utc(date).format(pattern);

/** "13 Jan", with the year when it is not the current one. */
export const formatShortDate = (date, today) =>
    formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');

/** "Today", "Yesterday", "Tomorrow" or "Wed 13 Jan". */
export const formatDay = (date, today) =>
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    `${formatCalendarDate(date, 'ddd')} ${formatShortDate(date, today)}`;

/** "13–19 Jan" or "28 Jan – 3 Feb". */
export const formatDateRange = (from, to) =>
    from.slice(0, 7) === to.slice(0, 7)
        ? `${formatCalendarDate(from, 'D')}–${formatCalendarDate(to)}`
        : `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;

export const formatTimeOfDay = (timestamp, timezone) => toLocalDateTime(timestamp, timezone).time;

/** "Just now", "9 min ago", "2 h ago" or "6 days ago". */
export const formatTimeAgo = (timestamp, now) => {
    const elapsed = moment.duration(now - new Date(timestamp).getTime());
    if (elapsed.asMinutes() < 1) {
        return 'Just now';
    }
    if (elapsed.asHours() < 1) {
        return `${elapsed.minutes()} min ago`;
    }
    return elapsed.asDays() < 1
        ? `${elapsed.hours()} h ago`
        : `${formatCount(Math.floor(elapsed.asDays()), 'day')} ago`;
};

/** "0:42", "31:48" or "1:02:05". */
export const formatDuration = totalSeconds => {
    const padNumber = value => String(value).padStart(2, '0');
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padNumber(Math.floor(totalSeconds) % 60);
    return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

/** "1 set" or "3 sets". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const capitalizeFirst = text => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are not empty with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
