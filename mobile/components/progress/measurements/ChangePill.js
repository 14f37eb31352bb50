import { formatShortDate } from '../../../src/utils/format';
import { describeChange } from '../../../src/utils/progressFormat';
import Pill from '../../Pill';

/** The change from `first` to `last`. It is green when it is towards `goal`, and neutral otherwise. */
const ChangePill = ({ first, last, goal, units, today }) => {
    const { direction, amount } = describeChange(first, last, units);
    const since = `since ${formatShortDate(first.date, today)}`;
    if (direction === 0) {
        return <Pill label={`No change ${since}`} />;
    }
    const isTowardsGoal = goal && direction === Math.sign(goal.targetValue - goal.startValue);
    return (
        <Pill
            tone={isTowardsGoal ? 'success' : 'neutral'}
            icon={direction < 0 ? 'arrow-down' : 'arrow-up'}
            label={`${amount} ${since}`}
        />
    );
};

export default ChangePill;
