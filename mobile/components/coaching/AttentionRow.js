import { useNavigation } from '@react-navigation/native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { formatLastActive, listAttentionPills } from '../../src/utils/clientFormat';
import { joinDetails } from '../../src/utils/format';
import Button from '../Button';
import MessageUserButton from '../chat/MessageUserButton';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Pill from '../Pill';
import UserAvatar from '../UserAvatar';

const getAssignStep = ({ id, displayName }) => ({
    label: 'Assign',
    icon: 'calendar-outline',
    description: `Assign a plan to ${displayName}`,
    route: ['AssignPlan', { clientIds: [id] }],
});

const getReviewStep = ({ id, displayName }) => ({
    label: 'Review',
    icon: 'clipboard-outline',
    description: `Review the check-in of ${displayName}`,
    route: ['CheckInReview', { clientId: id }],
});

const NEXT_STEPS = { noPlan: getAssignStep, planEnding: getAssignStep, checkIn: getReviewStep };

const ICON_PROPS = { iconSize: 20, color: 'primary', fill: 'primarySoft' };

/** The control that resolves the most urgent reason. With large text, an icon leaves room for the name. */
const NextStepButton = ({ client }) => {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const step = NEXT_STEPS[client.attentionReasons[0]]?.(client);
    if (!step) {
        return (
            <MessageUserButton
                userId={client.id}
                name={client.displayName}
                icon="chatbubble-outline"
                {...ICON_PROPS}
            />
        );
    }
    const openStep = () => navigation.navigate(...step.route);
    return isLargeText ? (
        <IconButton icon={step.icon} label={step.description} onPress={openStep} {...ICON_PROPS} />
    ) : (
        <Button
            label={step.label}
            aria-label={step.description}
            variant="secondary"
            isCompact
            onPress={openStep}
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
