import { v4 as generateUuid } from 'uuid';
import { selectTimezone, selectToday } from '../environment';
import { getCurrentTime } from '../time';
import { queueWrite } from '../writeActions';

const getTimestamp = () => dispatch => new Date(dispatch(getCurrentTime())).toISOString();

/** Queues a new habit, which `validateHabit` has accepted. */
export const addHabit = fields => dispatch =>
    dispatch(
        queueWrite('createHabit', { id: generateUuid(), createdAt: dispatch(getTimestamp()), ...fields }),
    );

/** A new target applies from today, even if the write is sent later. */
export const changeHabit =
    ({ id, title }, fields) =>
    (dispatch, getState) => {
        const changes = {
            ...fields,
            effectiveDate: selectToday(getState()),
            timezone: selectTimezone(getState()),
        };
        return dispatch(queueWrite('updateHabit', { id, title, changes }));
    };

export const removeHabit = ({ id, title }) => queueWrite('deleteHabit', { id, title });

export const setHabitCount = (habit, date, count) => (dispatch, getState) =>
    dispatch(
        queueWrite('setHabitCheck', {
            habitId: habit.id,
            title: habit.title,
            date,
            count,
            updatedAt: dispatch(getTimestamp()),
            timezone: selectTimezone(getState()),
        }),
    );
