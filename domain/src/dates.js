// A date is a `YYYY-MM-DD` string, a time is `HH:mm`, and a timestamp is anything `new Date` accepts.

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

export const addDays = (date, dayCount) =>
    new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);

/** Negative when `endDate` precedes `startDate`. */
export const countDaysBetween = (startDate, endDate) =>
    (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;

/** Returns the Monday of the week that contains `date`. */
export const getWeekStart = date => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

export const listDates = (startDate, dayCount) =>
    Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
