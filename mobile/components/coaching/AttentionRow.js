import { useNavigation } from '@react-navigation/native';
import { formatLastActive, listAttentionPills } from '../../src/utils/clientFormat';
import { joinDetails } from '../../src/utils/format';
import Button from '../Button';
import MessageUserButton from '../chat/MessageUserButton';
import ListRow from '../ListRow';
import Pill from '../Pill';
import UserAvatar from '../UserAvatar';

const getAssignStep = ({ id, displayName }) => ({
    label: 'Assign',
    description: `Assign a plan to ${displayName}`,
    route: ['AssignPlan', { clientIds: [id] }],
});

const getReviewStep = ({ id, displayName }) => ({
    label: 'Review',
    description: `Review the check-in of ${displayName}`,
    route: ['CheckInReview', { clientId: id }],
});

const NEXT_STEPS = { noPlan: getAssignStep, planEnding: getAssignStep, checkIn: getReviewStep };

/** The control that resolves the most urgent reason. */
const NextStepButton = ({ client }) => {
    const navigation = useNavigation();
    const step = NEXT_STEPS[client.attentionReasons[0]]?.(client);
    if (!step) {
        return (
            <MessageUserButton
                userId={client.id}
                name={client.displayName}
                icon="chatbubble-outline"
                iconSize={20}
                color="primary"
                fill="primarySoft"
            />
        );
    }
    return (
        <Button
            label={step.label}
            aria-label={step.description}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate(...step.route)}
        />
    );
};

const AttentionRow = ({ client, now, onPress }) => {
    const { displayName, compliancePercent, attentionReasons } = client;
    const isComplianceInSubtitle = compliancePercent !== null && !attentionReasons.includes('lowCompliance');
    return (
        <ListRow
            title={displayName}
            titleAccessory={listAttentionPills(client).map(pill => (
                <Pill key={pill.label} {...pill} />
            ))}
            subtitle={joinDetails(
                isComplianceInSubtitle && `${compliancePercent}%`,
                formatLastActive(client, now),
            )}
            leading={<UserAvatar name={displayName} />}
            action={<NextStepButton client={client} />}
            onPress={onPress}
        />
    );
};

export default AttentionRow;
