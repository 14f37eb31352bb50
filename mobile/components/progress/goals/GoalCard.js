import { isOverdue, isRecurringGoal } from '@matside/domain/goals';
import { formatNumber } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { spacing, TONES } from '../../../src/theme';
import { formatShortDate } from '../../../src/utils/format';
import {
    describeGoal,
    getGoalMeasurements,
    getGoalTitle,
    splitMeasurement,
} from '../../../src/utils/progressFormat';
import AppText from '../../AppText';
import Card from '../../Card';
import IconTile from '../../IconTile';
import LinearProgress from '../../LinearProgress';
import PendingPill from '../../PendingPill';
import Pill from '../../Pill';
import Row from '../../Row';
import ValueText from '../ValueText';
import { GOAL_TYPES } from './goalTypes';

const splitCurrentValue = (goal, units) =>
    isRecurringGoal(goal)
        ? {
              number: formatNumber(goal.currentValue),
              unit: goal.type === 'workoutsPerWeek' && `of ${goal.targetValue}`,
          }
        : splitMeasurement(getGoalMeasurements(goal).current, units);

const renderStatus = (goal, today) => {
    if (goal.status === 'achieved') {
        return (
            <Pill
                tone="success"
                icon="checkmark"
                label={`Achieved ${formatShortDate(goal.achievedOn, today)}`}
            />
        );
    }
    if (!goal.deadline) {
        return null;
    }
    const deadline = formatShortDate(goal.deadline, today);
    return isOverdue(goal, today) ? (
        <Pill tone="warning" icon="flag-outline" label={`Overdue since ${deadline}`} />
    ) : (
        <Pill icon="flag-outline" label={`By ${deadline}`} />
    );
};

const GoalCard = ({ goal, units, today, onPress }) => {
    const { icon, tone } = GOAL_TYPES[goal.type];
    const title = getGoalTitle(goal);
    return (
        <Card onPress={onPress}>
            <Row gap={spacing.md}>
                <IconTile icon={icon} tone={tone} />
                <View style={styles.flexible}>
                    <AppText variant="bodyStrong">{title}</AppText>
                    <AppText variant="small" color="onSurfaceMuted">
                        {describeGoal(goal, units)}
                    </AppText>
                </View>
                <ValueText {...splitCurrentValue(goal, units)} />
            </Row>
            <Row gap={spacing.md}>
                <LinearProgress
                    fraction={goal.progressPercent / 100}
                    tone={tone}
                    label={title}
                    style={styles.flexible}
                />
                <AppText variant="smallStrong" color={TONES[tone].color} align="right" style={styles.percent}>
                    {`${goal.progressPercent}%`}
                </AppText>
            </Row>
            <View style={styles.status}>
                <PendingPill recordId={goal.id} fallback={renderStatus(goal, today)} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    flexible: { flex: 1 },
    percent: { minWidth: 34 },
    status: { alignItems: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.xs },
});

export default GoalCard;
