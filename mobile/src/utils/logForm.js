// Converts between a log and the values of its form. A field that is not edited keeps its stored value.
import { DURATION_SECONDS_RANGE, validateLog } from '@matside/domain/logs';
import { parseInteger } from '@matside/domain/numbers';
import { toLocalDateTime, toTimestamp } from '@matside/domain/timezones';
import { checkIntegerRange } from '@matside/domain/validation';
import { v4 as generateUuid } from 'uuid';
import { toWholeMinutes } from './logFormat';
import { parseSetTexts, toSetTexts } from './setInput';

const DURATION_MINUTES_RANGE = { min: 1, max: DURATION_SECONDS_RANGE.max / 60 };
const DEFAULT_DURATION_SECONDS = 30 * 60;

/** A log with `fields` on `date`. It ends now if that is today, and starts at noon otherwise. */
export const createLogDraft = ({ date, today, timezone, now }, fields) => {
    const durationSec = fields?.durationSec ?? DEFAULT_DURATION_SECONDS;
    const startOfDay = toTimestamp({ date, time: '00:00' }, timezone);
    const startTime =
        date === today
            ? Math.max(startOfDay, now - durationSec * 1000)
            : toTimestamp({ date, time: '12:00' }, timezone);
    return {
        title: 'Workout',
        startedAt: new Date(startTime).toISOString(),
        durationSec,
        sets: [],
        ...fields,
    };
};

/** A row holds a set as it is stored, with its typed `texts`. */
export const createSetRow = (set, units) => ({
    ...set,
    rowId: generateUuid(),
    texts: toSetTexts(set, units),
});

/** The first row of an added exercise repeats the last set that the user logged for it. */
export const createExerciseRow = (exercise, lastPerformance, units) => {
    const values = lastPerformance?.sets.at(-1) ?? (exercise.isTimed ? { seconds: 30 } : { reps: 10 });
    return createSetRow({ exerciseId: exercise.id, exerciseName: exercise.name, ...values }, units);
};

const toMinutesText = durationSec => String(toWholeMinutes(durationSec));

// A log keeps the date that it was recorded on, whatever the time zone is now.
const getStart = (log, timezone) => {
    const { date, time } = toLocalDateTime(log.startedAt, timezone);
    return { date: log.date ?? date, time };
};

export const toLogFormValues = (log, { units, timezone }) => ({
    ...getStart(log, timezone),
    title: log.title,
    minutes: toMinutesText(log.durationSec),
    setRows: log.sets.map(set => createSetRow(set, units)),
    effort: log.effort ?? null,
    note: log.note ?? '',
});

const parseSetRow = ({ rowId, texts, ...set }, units) => {
    const { values } = parseSetTexts(texts, set, units);
    return { ...set, ...values, reps: values.reps ?? 0 };
};

export const parseLogForm = (
    { title, date, time, minutes, setRows, effort, note },
    log,
    { units, timezone },
) => {
    const storedStart = getStart(log, timezone);
    const isSameStart = date === storedStart.date && time === storedStart.time;
    return {
        ...log,
        title: title.trim(),
        startedAt: isSameStart
            ? log.startedAt
            : new Date(toTimestamp({ date, time }, timezone)).toISOString(),
        durationSec:
            minutes === toMinutesText(log.durationSec)
                ? log.durationSec
                : (parseInteger(minutes) || NaN) * 60,
        sets: setRows.map(row => parseSetRow(row, units)),
        effort,
        note: note.trim(),
    };
};

/** Names the errors of `validateLog` by form field. Each set shows its own error as it is typed. */
export const validateLogForm = (log, { now, units, today, timezone }) => {
    const errors = validateLog(log, { now, units });
    const isToday = toLocalDateTime(log.startedAt, timezone).date === today;
    const hasInvalidSet = Object.keys(errors).some(field => field.startsWith('sets.'));
    return {
        title: log.title ? errors.title : 'Enter a name',
        date: !isToday && errors.startedAt,
        time: isToday && errors.startedAt && 'The time can’t be in the future',
        minutes:
            errors.durationSec && checkIntegerRange(log.durationSec / 60, DURATION_MINUTES_RANGE, 'minutes'),
        note: errors.note,
        setRows: hasInvalidSet && 'Check the sets marked in red',
        sets: errors.sets,
    };
};
