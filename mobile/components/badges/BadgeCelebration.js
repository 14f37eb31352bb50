import { formatNumber } from '@matside/domain/numbers';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import { selectUnits } from '../../src/store/account/selectors';
import { selectDeviceValue, setDeviceValue } from '../../src/store/deviceValues';
import { selectMilestones } from '../../src/store/progress/badgeSelectors';
import { selectHasSnapshot } from '../../src/store/records';
import { formatCount } from '../../src/utils/format';
import { describeGoal, getGoalTitle } from '../../src/utils/progressFormat';
import { getBadgeName } from './badgeText';
import MilestoneSheet from './MilestoneSheet';

const CELEBRATED_KEYS = 'celebratedMilestones';

// A sheet would cover a running timer or the shutter.
const UNINTERRUPTED_ROUTE_NAMES = ['WorkoutPlayer', 'ExerciseSwap', 'Camera'];

const useCanInterrupt = () => {
    // Outside a navigator, this is the container's ref.
    const navigation = useNavigation();
    return useSyncExternalStore(
        useCallback(listener => navigation.addListener('state', listener), [navigation]),
        () => navigation.isReady() && !UNINTERRUPTED_ROUTE_NAMES.includes(navigation.getCurrentRoute().name),
    );
};

const describeAchievedGoal = (goal, units) => {
    if (goal.type === 'steps') {
        return `${formatNumber(goal.targetValue)} steps in a day`;
    }
    return goal.type === 'workoutsPerWeek'
        ? `${formatCount(goal.targetValue, 'workout')} in a week`
        : `${getGoalTitle(goal)} ${describeGoal(goal, units).toLowerCase()}`;
};

const describeMilestone = ({ badge, goal }, units) =>
    badge
        ? {
              title: 'New badge',
              kind: badge.kind,
              name: getBadgeName(badge),
              message: `“${badge.title}”, day after day. That’s how habits stick.`,
          }
        : {
              title: 'Goal achieved',
              kind: 'goal',
              name: 'You did it',
              message: describeAchievedGoal(goal, units),
          };

/** Celebrates each streak badge and achieved goal once on this phone. */
const BadgeCelebration = () => {
    const dispatch = useDispatch();
    const hasSnapshot = useSelector(selectHasSnapshot);
    const milestones = useIdleSelector(selectMilestones);
    const celebratedKeys = useSelector(state => selectDeviceValue(state, CELEBRATED_KEYS));
    const units = useSelector(selectUnits);
    const canInterrupt = useCanInterrupt();

    // What the first snapshot holds counts as celebrated. A milestone that is undone can be celebrated again.
    useEffect(() => {
        const keys = milestones.map(({ key }) => key).filter(key => celebratedKeys?.includes(key) ?? true);
        if (hasSnapshot && keys.length !== celebratedKeys?.length) {
            dispatch(setDeviceValue(CELEBRATED_KEYS, keys));
        }
    }, [dispatch, hasSnapshot, milestones, celebratedKeys]);

    const milestone = celebratedKeys && milestones.find(({ key }) => !celebratedKeys.includes(key));
    if (!milestone || !canInterrupt) {
        return null;
    }
    return (
        <MilestoneSheet
            key={milestone.key}
            {...describeMilestone(milestone, units)}
            buttonLabel="Keep going"
            onClose={() => dispatch(setDeviceValue(CELEBRATED_KEYS, [...celebratedKeys, milestone.key]))}
        />
    );
};

export default BadgeCelebration;
