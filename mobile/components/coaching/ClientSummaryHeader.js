import { formatQuantity } from '@matside/domain/units';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { spacing } from '../../src/theme';
import { formatCompliance, getComplianceTone } from '../../src/utils/clientFormat';
import { joinDetails } from '../../src/utils/format';
import { formatEnrollmentStatus, listOpenEnrollments } from '../../src/utils/planWeeks';
import { splitMeasurement } from '../../src/utils/progressFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';
import StatRow from '../StatRow';
import UserAvatar from '../UserAvatar';

// A longer name takes a smaller type size.
const MAX_SHORT_NAME_LENGTH = 22;

const listStats = ({ compliancePercent, tracking }, units) => {
    const { weightKg, goalWeightKg, habits } = tracking;
    const topStreak = Math.max(0, ...habits.map(habit => habit.currentStreak));
    const weight = weightKg && splitMeasurement({ type: 'weight', value: weightKg }, units);
    return [
        {
            value: formatCompliance(compliancePercent),
            label: 'Compliance',
            color: getComplianceTone(compliancePercent),
        },
        {
            value: weight?.number ?? '–',
            unit: weight?.unit,
            label: goalWeightKg ? `Goal ${formatQuantity(goalWeightKg, 'mass', units)}` : 'Weight',
        },
        { value: topStreak, unit: topStreak === 1 ? 'day' : 'days', label: 'Top streak' },
    ];
};

const ClientSummaryHeader = ({ client }) => {
    const units = useSelector(selectUnits);
    const [enrollment] = listOpenEnrollments(client.enrollments);
    return (
        <>
            <Row gap={spacing.lg} style={styles.identity}>
                <UserAvatar name={client.displayName} size={64} />
                <View style={styles.names}>
                    <AppText
                        role="heading"
                        variant={client.displayName?.length > MAX_SHORT_NAME_LENGTH ? 'heading' : 'display'}
                        numberOfLines={3}
                    >
                        {client.displayName}
                    </AppText>
                    <AppText variant="small" color="onSurfaceVariant">
                        {enrollment
                            ? joinDetails(enrollment.planTitle, formatEnrollmentStatus(enrollment))
                            : 'No plan'}
                    </AppText>
                    {Boolean(client.injuries) && (
                        <Row gap={spacing.xs}>
                            <AppIcon name="bandage-outline" size={14} color="warning" />
                            <AppText
                                variant="small"
                                color="warning"
                                numberOfLines={2}
                                style={styles.injuries}
                            >
                                {client.injuries}
                            </AppText>
                        </Row>
                    )}
                </View>
            </Row>
            <StatRow stats={listStats(client, units)} />
        </>
    );
};

const styles = StyleSheet.create({
    identity: { marginBottom: spacing.xs },
    names: { flex: 1, gap: spacing.xxs },
    injuries: { flex: 1 },
});

export default ClientSummaryHeader;
