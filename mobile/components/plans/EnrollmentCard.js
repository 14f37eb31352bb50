import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { hasEndedEarly } from '../../src/store/training/planSelectors';
import { selectPlanById } from '../../src/store/training/selectors';
import { formatCount } from '../../src/utils/format';
import PlanCard from './PlanCard';

const getPill = (plan, enrollment) =>
    enrollment.status === 'assigned'
        ? { label: 'Ready to start', tone: 'accent' }
        : {
              label: `${formatCount(enrollment.doneDayIndexes.length, 'workout')} done`,
              tone: hasEndedEarly(plan, enrollment) ? 'neutral' : 'success',
          };

/** A plan that waits to be started, or one that is finished. */
const EnrollmentCard = ({ enrollment }) => {
    const navigation = useNavigation();
    const plan = useSelector(state => selectPlanById(state, enrollment.planId));
    const finishedEnrollmentId = enrollment.status === 'completed' ? enrollment.id : undefined;
    return plan ? (
        <PlanCard
            plan={plan}
            pill={getPill(plan, enrollment)}
            onPress={() => navigation.navigate('PlanDetail', { planId: plan.id, finishedEnrollmentId })}
        />
    ) : null;
};

export default EnrollmentCard;
