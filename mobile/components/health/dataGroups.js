/** How the Devices screen presents each data group of the health store. */
export const DATA_GROUP_DETAILS = {
    activity: {
        title: 'Watch and activity',
        contents: 'Steps, workouts, sleep',
        icon: 'watch-outline',
        tone: 'primary',
    },
    body: { title: 'Body measurements', contents: 'Weight, body fat', icon: 'scale-outline', tone: 'accent' },
    nutrition: {
        title: 'Nutrition',
        contents: 'Meals and macros',
        icon: 'nutrition-outline',
        tone: 'success',
    },
};
