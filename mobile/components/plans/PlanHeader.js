import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { radii, spacing } from '../../src/theme';
import { capitalize, formatCount, joinDetails } from '../../src/utils/format';
import { getCoverExerciseId } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import Card from '../Card';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import Row from '../Row';
import UserAvatar from '../UserAvatar';
import PlanProgress from './PlanProgress';

const PlanHeader = ({ plan, enrollment }) => {
    const { coachId, coachName } = useSelector(selectUser);
    const firstWorkout = useSelector(state => selectWorkoutById(state, plan.days[0]?.workoutId));
    const isFromCoach = Boolean(coachId) && plan.ownerCoachId === coachId;
    return (
        <View style={styles.header}>
            <ExerciseThumbnail exerciseId={getCoverExerciseId(firstWorkout)} style={styles.cover} />
            <AppText role="heading" variant="display">
                {plan.title}
            </AppText>
            <Row>
                {isFromCoach && <UserAvatar name={coachName} size={24} />}
                <AppText variant="small" color="onSurfaceVariant" style={styles.details}>
                    {joinDetails(
                        isFromCoach ? `From coach ${coachName}` : capitalize(plan.level),
                        formatCount(plan.weeks, 'week'),
                        formatCount(plan.days.length, 'workout'),
                    )}
                </AppText>
            </Row>
            {Boolean(plan.description) && <AppText color="onSurfaceVariant">{plan.description}</AppText>}
            {enrollment && (
                <Card isFlush>
                    <PlanProgress plan={plan} enrollment={enrollment} />
                </Card>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.sm },
    cover: { width: '100%', height: 180, marginBottom: spacing.sm, borderRadius: radii.card },
    details: { flex: 1 },
});

export default PlanHeader;
