import { useSelector } from 'react-redux';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import {
    selectAssignments,
    selectCompletedEnrollments,
    selectStartedEnrollments,
} from '../../src/store/training/planSelectors';
import PlanBrowser from '../library/PlanBrowser';
import OfflineBanner from '../OfflineBanner';
import ResumeWorkoutCard from '../player/ResumeWorkoutCard';
import ScreenScrollView from '../ScreenScrollView';
import SectionHeader from '../SectionHeader';
import ActivePlanCard from './ActivePlanCard';
import EnrollmentCard from './EnrollmentCard';

const EnrollmentSection = ({ title, enrollments }) =>
    enrollments.length > 0 && (
        <>
            <SectionHeader title={title} />
            {enrollments.map(enrollment => (
                <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
            ))}
        </>
    );

const PlansTab = () => {
    const { coachName } = useSelector(selectUser);
    const startedEnrollments = useSelector(selectStartedEnrollments);
    const assignments = useSelector(selectAssignments);
    return (
        <ScreenScrollView refresh={useRefresh()}>
            <OfflineBanner />
            <ResumeWorkoutCard />
            {startedEnrollments.map(enrollment => (
                <ActivePlanCard key={enrollment.id} enrollment={enrollment} />
            ))}
            <EnrollmentSection
                title={coachName ? `From coach ${coachName}` : 'Assigned to you'}
                enrollments={assignments}
            />
            <PlanBrowser
                excludedPlanIds={[...startedEnrollments, ...assignments].map(enrollment => enrollment.planId)}
            />
            <EnrollmentSection title="Finished" enrollments={useSelector(selectCompletedEnrollments)} />
        </ScreenScrollView>
    );
};

export default PlansTab;
