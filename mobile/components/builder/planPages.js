// The plan grid shows one page of weeks at a time.

const MAX_PAGE_WORKOUT_COUNT = 6;

const listRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Splits the weeks into pages, which keeps the palette in view and the cost of an edit constant. */
export const listPages = (weekCount, pageSize) =>
    listRange(0, Math.ceil(weekCount / pageSize) - 1).map(index =>
        listRange(index * pageSize + 1, Math.min(weekCount, (index + 1) * pageSize)),
    );

export const formatPage = weeks =>
    weeks.length === 1 ? `Week ${weeks[0]}` : `Weeks ${weeks[0]}–${weeks.at(-1)}`;

export const findOpenDayIndex = (lockedDayIndexes, firstDayIndex) => {
    let dayIndex = firstDayIndex;
    while (lockedDayIndexes.includes(dayIndex)) {
        dayIndex++;
    }
    return dayIndex;
};

/** The workouts of the page, or only those of `week` when the page has too many to offer. */
export const collectNearbyWorkoutIds = (pageDays, week) => {
    const collectIds = days => new Set(days.map(day => day.workoutId));
    const pageIds = collectIds(pageDays);
    return pageIds.size <= MAX_PAGE_WORKOUT_COUNT
        ? pageIds
        : collectIds(pageDays.filter(day => day.week === week));
};
