import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { radii, spacing } from '../../src/theme';
import { formatPlanSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import Pill from '../Pill';
import Row from '../Row';

/** `pill` holds the props of a Pill. */
const PlanCard = ({ plan, pill, onPress }) => {
    const firstWorkout = useSelector(state => selectWorkoutById(state, plan.days[0]?.workoutId));
    const isNarrow = useIsNarrow();
    return (
        <Card isFlush onPress={onPress} style={styles.card}>
            <ExerciseThumbnail
                exerciseId={getCoverExerciseId(firstWorkout)}
                style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
            />
            <View style={styles.text}>
                <AppText variant="heading" numberOfLines={isNarrow ? 4 : 2}>
                    {plan.title}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">
                    {formatPlanSummary(plan)}
                </AppText>
                {pill && (
                    <Row style={styles.pill}>
                        <Pill {...pill} />
                    </Row>
                )}
            </View>
            {!isNarrow && <AppIcon name="chevron-forward" size={18} color="onSurfaceMuted" />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
        paddingRight: spacing.md,
    },
    thumbnail: { width: 100, height: 80, borderRadius: radii.input },
    narrowThumbnail: { width: 84 },
    text: { flex: 1, gap: spacing.xxs },
    pill: { marginTop: spacing.xs },
});

export default PlanCard;
