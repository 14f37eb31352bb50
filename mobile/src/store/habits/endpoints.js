import { createHabitAssignments, listHabitChecks, listHabits, updateHabit } from '../../api/habits';
import { remoteApi } from '../remoteApi';

const fetchClientHabits = async ({ userId, date }) => {
    const [habits, checks] = await Promise.all([
        listHabits({ userId }),
        listHabitChecks({ userId, from: date, to: date }),
    ]);
    return { habits: habits.reverse(), checks };
};

export const { useGetClientHabitsQuery, useAssignHabitMutation, useChangeClientHabitMutation } = remoteApi
    .enhanceEndpoints({ addTagTypes: ['ClientHabits'] })
    .injectEndpoints({
        endpoints: build => ({
            /** Returns the client's habits, oldest first, and their checks on `date`. */
            getClientHabits: build.query({
                query: params => () => fetchClientHabits(params),
                providesTags: ['ClientHabits'],
            }),
            assignHabit: build.mutation({
                query: assignments => () => createHabitAssignments(assignments),
                invalidatesTags: ['ClientHabits'],
            }),
            changeClientHabit: build.mutation({
                query: update => () => updateHabit(update),
                invalidatesTags: ['ClientHabits'],
            }),
        }),
    });
