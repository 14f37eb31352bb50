import useLeavePlan from '../../src/hooks/useLeavePlan';
import Notice from '../Notice';

/** Says that a plan is assigned and not started, and lets the client decline it. */
const AssignmentNotice = ({ assignment }) => (
    <Notice
        tone="accent"
        icon="person-outline"
        message="Picked for you. Start when you’re ready."
        action={{ label: 'Decline', onPress: useLeavePlan(assignment) }}
    />
);

export default AssignmentNotice;
