import { toLocalDate } from '@matside/domain/timezones';
import { v4 as generateUuid } from 'uuid';
import { getLog } from '../../api/logs';
import { selectTimezone } from '../environment';
import { loadRange } from '../snapshot';
import { queueWrite, removeWrites } from '../writeActions';
import { selectWriteById } from '../writeQueue';
import { badges, logs } from './collections';
import { selectLaterEdits } from './logSelectors';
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

/** Replaces a rejected write with `log`, which includes the edits that were queued after that write. */
export const correctLog = (log, failedWriteId) => async (dispatch, getState) => {
    const failedWrite = selectWriteById(getState(), failedWriteId);
    const laterEdits = selectLaterEdits(getState(), failedWrite);
    const saveLog = failedWrite.type === 'createLog' ? addLog : changeLog;
    await dispatch(removeWrites(laterEdits));
    await dispatch(saveLog(log, { failedWriteId }));
};

/** Loads a log that is older than the stored history, with the other logs and the badges of its date. */
export const loadLog = id => async dispatch => {
    const { date } = await getLog(id);
    await Promise.all(
        [logs, badges].map(collection => dispatch(loadRange(collection, { from: date, to: date }))),
    );
};

export const removeLog = ({ id, title, scheduledItemId }) =>
    queueWrite('deleteLog', { id, title, scheduledItemId });
