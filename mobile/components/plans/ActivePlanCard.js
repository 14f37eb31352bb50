import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import useStartWorkout from '../../src/hooks/useStartWorkout';
import { selectToday } from '../../src/store/environment';
import { selectNextWorkoutItem } from '../../src/store/training/planSelectors';
import { resumePlan } from '../../src/store/training/scheduleActions';
import { selectPlanById, selectWorkoutById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { formatDay, joinDetails } from '../../src/utils/format';
import { formatPlanSummary } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import Button from '../Button';
import HeroBackground from '../HeroBackground';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';
import Pill from '../Pill';
import Row from '../Row';
import WorkoutFigure from '../schedule/WorkoutFigure';
import Touchable from '../Touchable';
import PlanProgress from './PlanProgress';

/** A running or paused plan, with its progress and its next workout. */
const ActivePlanCard = ({ enrollment }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const startWorkout = useStartWorkout();
    const isLargeText = useIsLargeText();
    const today = useSelector(selectToday);
    const plan = useSelector(state => selectPlanById(state, enrollment.planId));
    const nextItem = useSelector(state => selectNextWorkoutItem(state, { enrollmentId: enrollment.id }));
    const nextWorkout = useSelector(state => selectWorkoutById(state, nextItem?.refId));
    const isPaused = enrollment.status === 'paused';
    if (!plan) {
        return null;
    }

    return (
        <ListCard>
            <Touchable
                onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
                style={styles.hero}
            >
                <HeroBackground discStyle={styles.disc} />
                {!isLargeText && <WorkoutFigure workout={nextWorkout} style={styles.figure} />}
                <Row>
                    <Pill tone="hero" label={isPaused ? 'Paused' : 'Active plan'} />
                    <PendingPill recordId={enrollment.id} />
                </Row>
                <View style={!isLargeText && styles.titles}>
                    <AppText variant="title" color="onHero" numberOfLines={3}>
                        {plan.title}
                    </AppText>
                    <AppText variant="small" color="onHeroMuted">
                        {formatPlanSummary(plan)}
                    </AppText>
                </View>
            </Touchable>
            <PlanProgress plan={plan} enrollment={enrollment} />
            {isPaused && (
                <ListRow
                    title="Taking a break"
                    subtitle="Nothing counts as missed"
                    action={
                        <Button label="Resume" isCompact onPress={() => dispatch(resumePlan(enrollment))} />
                    }
                />
            )}
            {nextItem && (
                <ListRow
                    title={nextItem.title}
                    subtitle={joinDetails(
                        `${formatDay(nextItem.date, today)} at ${nextItem.time}`,
                        nextWorkout && `${nextWorkout.estMinutes} min`,
                    )}
                    action={
                        <Button
                            label="Start"
                            icon="play"
                            isCompact
                            onPress={() =>
                                startWorkout({ workoutId: nextItem.refId, scheduledItemId: nextItem.id })
                            }
                        />
                    }
                />
            )}
        </ListCard>
    );
};

const styles = StyleSheet.create({
    hero: { minHeight: 140, justifyContent: 'space-between', gap: spacing.lg, padding: spacing.lg },
    disc: { width: 190, top: -12, right: -14 },
    figure: { position: 'absolute', right: spacing.xl, bottom: spacing.md, width: '34%', height: 116 },
    titles: { width: '62%' },
});

export default ActivePlanCard;
