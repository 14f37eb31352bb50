/** What differs between plans, workouts and exercises in the Builder. */
export const CONTENT_KINDS = {
    plans: {
        label: 'Plans',
        noun: 'plan',
        icon: 'calendar-outline',
        editorRoute: 'PlanEditor',
        overviewRoute: 'PlanOverview',
        idParam: 'planId',
        emptyMessage: 'Lay workouts out over weeks and days, or start from a built-in plan.',
        archiveMessage: 'Clients who follow it can finish it. You can restore it from Archived.',
    },
    workouts: {
        label: 'Workouts',
        noun: 'workout',
        icon: 'barbell-outline',
        editorRoute: 'WorkoutEditor',
        overviewRoute: 'WorkoutOverview',
        idParam: 'workoutId',
        emptyMessage:
            'Put exercises together as sets, circuits and intervals, or start from a built-in workout.',
        archiveMessage: 'It stays in the plans that use it. You can restore it from Archived.',
    },
    exercises: {
        label: 'Exercises',
        noun: 'exercise',
        icon: 'body-outline',
        editorRoute: 'ExerciseEditor',
        overviewRoute: 'ExerciseDetail',
        idParam: 'exerciseId',
        emptyMessage: 'Add a move with your own video and cues, or start from a built-in exercise.',
        archiveMessage: 'It stays in the workouts that use it. You can restore it from Archived.',
    },
};
