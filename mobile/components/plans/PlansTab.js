import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import {
    selectAssignments,
    selectCompletedEnrollments,
    selectStartedEnrollments,
} from '../../src/store/training/planSelectors';
import PlanBrowser from '../library/PlanBrowser';
import OfflineBanner from '../OfflineBanner';
import ResumeWorkoutCard from '../player/ResumeWorkoutCard';
import SectionHeader from '../SectionHeader';
import ActivePlanCard from './ActivePlanCard';
import EnrollmentCard from './EnrollmentCard';

const renderEnrollments = (title, enrollments) =>
    enrollments.length === 0
        ? []
        : [
              <SectionHeader key="title" title={title} />,
              ...enrollments.map(enrollment => (
                  <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
              )),
          ];

const PlansTab = () => {
    const { coachName } = useSelector(selectUser);
    const startedEnrollments = useSelector(selectStartedEnrollments);
    const assignments = useSelector(selectAssignments);
    const completedEnrollments = useSelector(selectCompletedEnrollments);
    return (
        <PlanBrowser
            excludedPlanIds={[...startedEnrollments, ...assignments].map(enrollment => enrollment.planId)}
            header={
                <>
                    <OfflineBanner />
                    <ResumeWorkoutCard />
                    {startedEnrollments.map(enrollment => (
                        <ActivePlanCard key={enrollment.id} enrollment={enrollment} />
                    ))}
                    {renderEnrollments(
                        coachName ? `From coach ${coachName}` : 'Assigned to you',
                        assignments,
                    )}
                </>
            }
            lastRows={renderEnrollments('Finished', completedEnrollments)}
        />
    );
};

export default PlansTab;
