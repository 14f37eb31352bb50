import { MILLISECONDS_PER_DAY } from './dates.js';

const IANA_NAME_PATTERN = /^(UTC|GMT|[A-Z][A-Za-z]+(\/[A-Z][\w+-]*)+)$/;

// Constructing a formatter costs far more than using one.
const formattersByTimezone = new Map();

const getFormatter = timezone => {
    const cacheKey = timezone.toLowerCase();
    if (!formattersByTimezone.has(cacheKey)) {
        const formatter = new Intl.DateTimeFormat('en-US', {
            timeZone: timezone,
            hourCycle: 'h23',
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
        });
        formattersByTimezone.set(cacheKey, formatter);
    }
    return formattersByTimezone.get(cacheKey);
};

/** Accepts IANA names only: PostgreSQL reads the sign of an offset such as `+05:00` inverted. */
export const isValidTimezone = timezone => {
    try {
        return IANA_NAME_PATTERN.test(timezone) && Boolean(getFormatter(timezone));
    } catch {
        return false;
    }
};

/** Returns the `{ date, time }` that a clock in `timezone` shows at `timestamp`. */
export const toLocalDateTime = (timestamp, timezone) => {
    const parts = getFormatter(timezone).formatToParts(new Date(timestamp));
    const { year, month, day, hour, minute } = Object.fromEntries(parts.map(part => [part.type, part.value]));
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
};

export const toLocalDate = (timestamp, timezone) => toLocalDateTime(timestamp, timezone).date;

const parseAsUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

const getUtcOffset = (timestamp, timezone) => parseAsUtc(toLocalDateTime(timestamp, timezone)) - timestamp;

/**
 * Returns the epoch milliseconds of a local date and time. As in PostgreSQL, a time inside a DST gap
 * moves forward, and a time that occurs twice resolves to its second occurrence.
 */
export const toTimestamp = (localDateTime, timezone) => {
    const wallClock = parseAsUtc(localDateTime);
    const offsetBefore = getUtcOffset(wallClock - MILLISECONDS_PER_DAY, timezone);
    const offsetAfter = getUtcOffset(wallClock + MILLISECONDS_PER_DAY, timezone);
    const isAfterTransition = getUtcOffset(wallClock - offsetAfter, timezone) === offsetAfter;
    return wallClock - (isAfterTransition ? offsetAfter : offsetBefore);
};
