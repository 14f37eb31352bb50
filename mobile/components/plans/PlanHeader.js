import { summarizePlan } from '@matside/domain/librarySearch';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { selectStartedEnrollments } from '../../src/store/training/planSelectors';
import { selectExercisesById, selectWorkoutsById } from '../../src/store/training/selectors';
import { sizes, spacing } from '../../src/theme';
import { capitalizeFirst, formatCount, joinDetails } from '../../src/utils/format';
import { getCoverExerciseId } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import Card from '../Card';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import { formatEquipment } from '../library/filterOptions';
import Notice from '../Notice';
import Pill from '../Pill';
import Row from '../Row';
import UserAvatar from '../UserAvatar';
import AssignmentNotice from './AssignmentNotice';
import PlanProgress from './PlanProgress';

/** `enrollment` is the started one and `assignment` the one that waits, if the user has either. */
const PlanHeader = ({ plan, enrollment, assignment, coverHeight }) => {
    const { top } = useSafeAreaInsets();
    const { coachId, coachName } = useSelector(selectUser);
    const workoutsById = useSelector(selectWorkoutsById);
    const { minutes, equipment } = summarizePlan(plan, workoutsById, useSelector(selectExercisesById));
    const firstWorkout = workoutsById[plan.days[0]?.workoutId];
    const isFromCoach = Boolean(coachId) && plan.ownerCoachId === coachId;
    const otherEnrollment = useSelector(selectStartedEnrollments).find(({ status }) => status === 'active');
    return (
        <View style={styles.header}>
            <ExerciseThumbnail
                exerciseId={getCoverExerciseId(firstWorkout)}
                isCover
                style={[styles.cover, { height: top + coverHeight }]}
                figureStyle={{ top: top + spacing.xl, right: sizes.touchTarget, left: sizes.touchTarget }}
            />
            <AppText role="heading" variant="display">
                {plan.title}
            </AppText>
            <Row>
                {isFromCoach && <UserAvatar name={coachName} size={24} />}
                <AppText variant="small" color="onSurfaceVariant" style={styles.details}>
                    {joinDetails(
                        isFromCoach ? `From coach ${coachName}` : capitalizeFirst(plan.level),
                        formatCount(plan.weeks, 'week'),
                        formatCount(plan.days.length, 'workout'),
                    )}
                </AppText>
            </Row>
            <Row isWrapping gap={6}>
                {enrollment?.status === 'paused' && <Pill icon="pause" label="Paused" tone="warning" />}
                <Pill icon="time-outline" label={`About ${minutes} min`} />
                <Pill icon="barbell-outline" label={formatEquipment(equipment)} />
            </Row>
            {Boolean(plan.description) && <AppText color="onSurfaceVariant">{plan.description}</AppText>}
            {assignment && <AssignmentNotice assignment={assignment} />}
            {!enrollment && otherEnrollment && (
                <Notice
                    tone="neutral"
                    icon="layers-outline"
                    message={`If you start this now, it runs alongside ${otherEnrollment.planTitle}.`}
                />
            )}
            {enrollment && (
                <Card isFlush style={styles.progress}>
                    <PlanProgress plan={plan} enrollment={enrollment} />
                </Card>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.sm },
    cover: { width: 'auto', marginHorizontal: -spacing.lg, marginBottom: spacing.sm, borderRadius: 0 },
    progress: { marginTop: spacing.sm },
    details: { flex: 1 },
});

export default PlanHeader;
