// A `check…` function returns a message in the user's words, or null when the value is valid.
// A `validate…` function returns an object of such messages by field name, empty when all are valid.
import { MILLISECONDS_PER_MINUTE } from './dates.js';
import { formatNumber } from './numbers.js';
import { getUnitLabel, toDisplayRange } from './units.js';

export const EARLIEST_DATE = '1970-01-01';
const CLOCK_TOLERANCE_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

export const isAbsent = value => value === null || value === undefined;

export const collectErrors = messagesByField =>
    Object.fromEntries(Object.entries(messagesByField).filter(([, message]) => message));

export const hasErrors = errors => Object.keys(errors).length > 0;

/** Validates each item and names its errors `<field>.<index>.<itemField>`. */
export const validateEach = (field, items, validateItem) =>
    Object.fromEntries(
        items.flatMap((item, index) =>
            Object.entries(collectErrors(validateItem(item))).map(([key, message]) => [
                `${field}.${index}.${key}`,
                message,
            ]),
        ),
    );

/** Counts code points, as JSON Schema and PostgreSQL do. */
export const countCharacters = text => [...text].length;

export const checkMaxLength = (text, maxLength) =>
    countCharacters(text ?? '') > maxLength ? `Use ${formatNumber(maxLength)} characters or fewer` : null;

export const checkRequiredText = (text, maxLength, emptyMessage) =>
    text?.trim() ? checkMaxLength(text, maxLength) : emptyMessage;

const isInRange = (value, { min, max }) => !isAbsent(value) && value >= min && value <= max;

const describeRange = ({ min, max }, unitLabel) =>
    `from ${formatNumber(min, 1)} to ${formatNumber(max, 1)} ${unitLabel}`.trim();

export const checkRange = (value, range, unitLabel = '') =>
    isInRange(value, range) ? null : `Enter a number ${describeRange(range, unitLabel)}`;

export const checkIntegerRange = (value, range, unitLabel = '') =>
    Number.isInteger(value) && isInRange(value, range)
        ? null
        : `Enter a whole number ${describeRange(range, unitLabel)}`;

export const checkOptionalIntegerRange = (value, range, unitLabel) =>
    isAbsent(value) ? null : checkIntegerRange(value, range, unitLabel);

/** Checks a metric value against a metric range, and words the message in the user's `units`. */
export const checkQuantityRange = (metricValue, range, quantity, units) =>
    isInRange(metricValue, range)
        ? null
        : `Enter a number ${describeRange(toDisplayRange(range, quantity, units), getUnitLabel(quantity, units))}`;

/** For the date of something that has happened. */
export const checkPastDate = (date, today) => {
    if (date < EARLIEST_DATE) {
        return 'That date is too long ago';
    }
    return date > today ? 'The date can’t be in the future' : null;
};

/** For the timestamp of something that has happened; `now` is in epoch milliseconds. */
export const checkPastTimestamp = (timestamp, now) => {
    const milliseconds = new Date(timestamp).getTime();
    if (!(milliseconds >= Date.parse(EARLIEST_DATE))) {
        return 'Choose a valid date';
    }
    return milliseconds > now + CLOCK_TOLERANCE_MILLISECONDS ? 'The date can’t be in the future' : null;
};
