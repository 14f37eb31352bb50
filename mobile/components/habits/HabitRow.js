import { getCurrentStreak, isDateInRun } from '@matside/domain/streaks';
import { memo } from 'react';
import useHabitCheck from '../../src/hooks/useHabitCheck';
import { getCheckId } from '../../src/store/habits/definition';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';
import HabitMark from './HabitMark';
import StreakLabel from './StreakLabel';

/** A habit on Today. The whole row checks it for `date`. */
const HabitRow = ({ habit, date, today, isDisabled }) => {
    const { count, target, isMet, handleTap } = useHabitCheck(habit, date);
    const runs = habit.recentRuns;
    return (
        <ListRow
            role="checkbox"
            aria-checked={isMet}
            disabled={isDisabled}
            title={habit.title}
            titleAccessory={<PendingPill recordId={getCheckId({ habitId: habit.id, date })} />}
            subtitle={target > 1 && `${count} of ${target}`}
            leading={<HabitMark count={count} target={target} />}
            trailing={
                <StreakLabel
                    dayCount={getCurrentStreak(runs, today)}
                    isMetToday={runs.some(run => isDateInRun(run, today))}
                />
            }
            hasChevron={false}
            onPress={handleTap}
        />
    );
};

export default memo(HabitRow);
