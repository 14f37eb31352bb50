import { isRecurringGoal } from '@matside/domain/goals';
import { formatShortDate } from '../../../src/utils/format';
import { describeGoal, getGoalTitle } from '../../../src/utils/progressFormat';
import BadgeIcon from '../../badges/BadgeIcon';
import IconTile from '../../IconTile';
import ListCard from '../../ListCard';
import ListRow from '../../ListRow';
import PendingPill from '../../PendingPill';
import Pill from '../../Pill';
import SectionHeader from '../../SectionHeader';
import GoalCard from './GoalCard';
import GoalHeroCard from './GoalHeroCard';
import { GOAL_TYPES } from './goalTypes';

const isCurrent = goal => goal.status === 'active' || (goal.status === 'achieved' && isRecurringGoal(goal));

const PastGoalRow = ({ goal, units, today, onPress }) => {
    const isAchieved = goal.status === 'achieved';
    const status = isAchieved ? (
        <Pill tone="success" label={`Achieved ${formatShortDate(goal.achievedOn, today)}`} />
    ) : (
        <Pill label="Abandoned" />
    );
    return (
        <ListRow
            title={getGoalTitle(goal)}
            titleAccessory={<PendingPill recordId={goal.id} fallback={status} />}
            subtitle={describeGoal(goal, units)}
            leading={
                isAchieved ? (
                    <BadgeIcon kind="goal" size={40} />
                ) : (
                    <IconTile icon={GOAL_TYPES[goal.type].icon} tone="neutral" />
                )
            }
            onPress={onPress}
        />
    );
};

/** The current goals, led by a body goal, and then the past ones. Without `onSelect`, it is read-only. */
const GoalList = ({ goals, units, today, onSelect }) => {
    const currentGoals = goals.filter(isCurrent);
    const pastGoals = goals.filter(goal => !isCurrent(goal));
    const heroGoal =
        currentGoals.find(goal => goal.type === 'weight') ??
        currentGoals.find(goal => !isRecurringGoal(goal));
    const getProps = goal => ({ goal, units, today, onPress: onSelect && (() => onSelect(goal)) });
    return (
        <>
            {heroGoal && <GoalHeroCard {...getProps(heroGoal)} />}
            {currentGoals
                .filter(goal => goal !== heroGoal)
                .map(goal => (
                    <GoalCard key={goal.id} {...getProps(goal)} />
                ))}
            {pastGoals.length > 0 && (
                <>
                    <SectionHeader title="Past goals" />
                    <ListCard>
                        {pastGoals.map(goal => (
                            <PastGoalRow key={goal.id} {...getProps(goal)} />
                        ))}
                    </ListCard>
                </>
            )}
        </>
    );
};

export default GoalList;
