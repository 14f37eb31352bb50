import { addDays } from '@matside/domain/dates';
import { listUnearnedBadges } from '@matside/domain/streaks';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { selectHabitStreaks } from '../habits/selectors';
import { selectBadges } from '../training/selectors';
import { selectGoals } from './selectors';

// The snapshot's range of badges. An older one arrives with history, and is not celebrated.
const RECENT_DAY_COUNT = 7;

/** A badge that was awarded offline has no id yet. */
export const getBadgeKey = ({ kind, refId, logId }) => `${kind}:${refId}:${logId ?? ''}`;

/** Newest first. */
export const selectEarnedBadges = createSelector([selectBadges], badges =>
    [...badges].sort((first, second) => new Date(second.earnedAt) - new Date(first.earnedAt)),
);

/** The next streak badge of each active habit, the closest first. */
export const selectUpcomingBadges = createSelector([selectHabitStreaks], streaks =>
    streaks
        .flatMap(({ habit, currentStreak }) =>
            listUnearnedBadges(habit.earnedBadgeDays)
                .slice(0, 1)
                .map(badge => ({ ...badge, refId: habit.id, title: habit.title, currentStreak })),
        )
        .sort(
            (first, second) =>
                first.dayCount - first.currentStreak - (second.dayCount - second.currentStreak),
        ),
);

/** Recent streak badges and achieved goals, as `{ key, badge }` or `{ key, goal }`. */
export const selectMilestones = createSelector(
    [selectEarnedBadges, selectGoals, selectToday],
    (badges, goals, today) => [
        ...badges
            .filter(badge => badge.kind !== 'personalBest' && badge.date >= addDays(today, -RECENT_DAY_COUNT))
            .map(badge => ({ key: getBadgeKey(badge), badge })),
        ...goals.filter(goal => goal.status === 'achieved').map(goal => ({ key: `goal:${goal.id}`, goal })),
    ],
);
