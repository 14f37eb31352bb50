import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectPlanById } from '../../src/store/training/selectors';
import { formatCount } from '../../src/utils/format';
import PlanCard from './PlanCard';

/** A plan that waits to be started, or one that is finished. */
const EnrollmentCard = ({ enrollment }) => {
    const navigation = useNavigation();
    const plan = useSelector(state => selectPlanById(state, enrollment.planId));
    const pill =
        enrollment.status === 'assigned'
            ? { label: 'Ready to start', tone: 'accent' }
            : { label: `${formatCount(enrollment.doneDayIndexes.length, 'workout')} done`, tone: 'success' };
    return plan ? (
        <PlanCard
            plan={plan}
            pill={pill}
            onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
    ) : null;
};

export default EnrollmentCard;
