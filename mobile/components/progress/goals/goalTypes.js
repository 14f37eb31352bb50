export const GOAL_TYPES = {
    weight: { label: 'Weight', description: 'Lose or gain', icon: 'scale-outline', tone: 'primary' },
    measurement: {
        label: 'Measurement',
        description: 'Waist and more',
        icon: 'body-outline',
        tone: 'accent',
    },
    workoutsPerWeek: {
        label: 'Workouts',
        description: 'Every week',
        icon: 'barbell-outline',
        tone: 'primary',
    },
    steps: { label: 'Steps', description: 'Every day', icon: 'footsteps-outline', tone: 'success' },
};
