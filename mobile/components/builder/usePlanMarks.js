import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectContentByScope } from '../../src/store/builder/selectors';
import { selectWorkoutsById } from '../../src/store/training/selectors';
import { assignMarks } from './workoutMarks';

const SUGGESTION_COUNT = 4;

/**
 * Returns the marks of a plan's workouts, in an order that edits do not change.
 * `offeredIds` are those to offer on every page: the ones picked since, or suggestions for an empty plan.
 * `foreignWorkouts` describes workouts of the plan that are not in the coach's library.
 */
const usePlanMarks = (initialDays, foreignWorkouts) => {
    const workoutsById = useSelector(selectWorkoutsById);
    const ownWorkouts = useSelector(state => selectContentByScope(state, 'workouts').own);
    const [planIds] = useState(() => initialDays.map(day => day.workoutId));
    const [offeredIds, setOfferedIds] = useState(() =>
        planIds.length === 0 ? ownWorkouts.slice(0, SUGGESTION_COUNT).map(workout => workout.id) : [],
    );

    const marks = useMemo(() => {
        const findWorkout = id =>
            workoutsById[id] ?? foreignWorkouts.find(workout => workout.id === id) ?? [];
        return assignMarks([...new Set([...planIds, ...offeredIds])].flatMap(findWorkout));
    }, [planIds, offeredIds, workoutsById, foreignWorkouts]);

    const offerWorkout = id => {
        if (id && !offeredIds.includes(id)) {
            setOfferedIds(ids => [...ids, id]);
        }
    };

    return { marks, offeredIds, offerWorkout };
};

export default usePlanMarks;
