import { toLocalDate } from '@matside/domain/timezones';
import { v4 as generateUuid } from 'uuid';
import { selectTimezone } from '../environment';
import { queueWrite } from '../writeActions';
import { selectLogById } from './selectors';

const LOG_DEFAULTS = {
    workoutId: null,
    scheduledItemId: null,
    source: 'manual',
    sets: [],
    effort: null,
    note: '',
    shortenedToMinutes: null,
};

/** Queues a new log, which `validateLog` has accepted, and resolves to its id. */
export const addLog = (fields, options) => async (dispatch, getState) => {
    const timezone = selectTimezone(getState());
    const log = {
        id: generateUuid(),
        ...LOG_DEFAULTS,
        ...fields,
        timezone,
        date: toLocalDate(fields.startedAt, timezone),
    };
    await dispatch(queueWrite('createLog', log, options));
    return log.id;
};

/** `log` is the whole changed log. It keeps its date unless `startedAt` changed. */
export const changeLog = (log, options) => (dispatch, getState) => {
    const timezone = selectTimezone(getState());
    const isSameStart = selectLogById(getState(), log.id)?.startedAt === log.startedAt;
    const date = isSameStart ? log.date : toLocalDate(log.startedAt, timezone);
    return dispatch(queueWrite('updateLog', { ...log, timezone, date }, options));
};

export const removeLog = ({ id, title, scheduledItemId }) =>
    queueWrite('deleteLog', { id, title, scheduledItemId });
