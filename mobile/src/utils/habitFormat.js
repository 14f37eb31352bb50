import { listUnearnedBadges } from '@matside/domain/streaks';
import { formatCount, joinDetails } from './format';

/** "From coach Theo · 8 times a day". */
export const describeHabit = (habit, ownLabel = 'Your own habit') =>
    joinDetails(
        habit.assignedByName ? `From coach ${habit.assignedByName}` : ownLabel,
        habit.target > 1 && `${habit.target} times a day`,
    );

/** Returns the `text` about the habit's next badge, and whether meeting today earns it. */
export const describeNextBadge = (habit, streak, isMetToday) => {
    const [badge] = listUnearnedBadges(habit.earnedBadgeDays);
    if (!badge) {
        return { text: 'You’ve earned every badge for this habit', isDueToday: false };
    }
    const dayCount = badge.dayCount - streak;
    const isDueToday = dayCount === 1 && !isMetToday;
    const badgeName = `${badge.dayCount}-day badge`;
    const text = isDueToday
        ? `Check it today to earn your ${badgeName}`
        : `${formatCount(dayCount, streak > 0 ? 'more day' : 'day')} to your ${badgeName}`;
    return { text, isDueToday };
};
