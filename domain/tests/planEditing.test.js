import { expect, test } from 'vitest';
import { clearWeek, copyWeek, setDayWorkout, sortPlanDays } from '../src/planEditing.js';

const DAYS = [
    { week: 1, day: 1, workoutId: 'legs' },
    { week: 2, day: 2, workoutId: 'arms' },
];

const formatDays = days =>
    sortPlanDays(days).map(({ week, day, workoutId }) => `${week}.${day} ${workoutId}`);

test('setting a day replaces its workout', () => {
    expect(formatDays(setDayWorkout(DAYS, 8, 'core'))).toEqual(['1.1 legs', '2.2 core']);
});

test('a null workout makes a rest day', () => {
    expect(formatDays(setDayWorkout(DAYS, 0, null))).toEqual(['2.2 arms']);
});

test('copying a week replaces the target weeks', () => {
    expect(formatDays(copyWeek(DAYS, 1, [2, 3]))).toEqual(['1.1 legs', '2.1 legs', '3.1 legs']);
});

test('copying a week leaves locked days as they are', () => {
    expect(copyWeek(DAYS, 1, [2], [7, 8])).toEqual(DAYS);
});

test('clearing a week leaves the other weeks', () => {
    expect(formatDays(clearWeek(DAYS, 2))).toEqual(['1.1 legs']);
});
