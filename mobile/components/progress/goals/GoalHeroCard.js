import { isOverdue } from '@matside/domain/goals';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../src/theme';
import { formatShortDate, joinDetails } from '../../../src/utils/format';
import {
    describeChange,
    formatMeasurement,
    getGoalMeasurements,
    getGoalTitle,
    splitMeasurement,
} from '../../../src/utils/progressFormat';
import AppText from '../../AppText';
import HeroCard from '../../HeroCard';
import LinearProgress from '../../LinearProgress';
import PendingPill from '../../PendingPill';
import Pill from '../../Pill';
import Row from '../../Row';
import Touchable from '../../Touchable';
import ValueText from '../ValueText';

/** An active body goal, on the brand gradient. */
const GoalHeroCard = ({ goal, units, today, onPress }) => {
    const { start, current, target } = getGoalMeasurements(goal);
    const title = getGoalTitle(goal);
    const deadlineText =
        goal.deadline &&
        `${isOverdue(goal, today) ? 'overdue since' : 'by'} ${formatShortDate(goal.deadline, today)}`;

    const card = (
        <HeroCard discStyle={styles.disc} style={styles.card}>
            <Row isSpread isWrapping>
                <AppText variant="overline" color="onHeroMuted" style={styles.shrinking}>
                    {joinDetails(title, deadlineText)}
                </AppText>
                <PendingPill
                    recordId={goal.id}
                    fallback={
                        <Pill tone="hero" label={`${describeChange(current, target, units).amount} to go`} />
                    }
                />
            </Row>
            <Row isSpread isWrapping style={styles.values}>
                <ValueText
                    {...splitMeasurement(current, units)}
                    variant="heroNumeral"
                    color="onHero"
                    unitVariant="heading"
                    unitColor="onHero"
                />
                <AppText variant="title" color="onHero">{`${goal.progressPercent}%`}</AppText>
            </Row>
            <LinearProgress
                fraction={goal.progressPercent / 100}
                tone="hero"
                trackColor="heroTrack"
                height={10}
                label={title}
            />
            <Row isSpread isWrapping>
                <AppText
                    variant="small"
                    color="onHeroMuted"
                >{`Start ${formatMeasurement(start, units)}`}</AppText>
                <AppText
                    variant="small"
                    color="onHeroMuted"
                >{`Goal ${formatMeasurement(target, units)}`}</AppText>
            </Row>
        </HeroCard>
    );

    return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    disc: { width: 230, top: -100, right: -90 },
    shrinking: { flexShrink: 1 },
    values: { alignItems: 'baseline', marginBottom: spacing.sm },
});

export default GoalHeroCard;
