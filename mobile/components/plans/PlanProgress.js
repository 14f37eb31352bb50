import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getPlanProgress, hasEndedEarly, selectCurrentWeek } from '../../src/store/training/planSelectors';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import LinearProgress from '../LinearProgress';
import Row from '../Row';

// A longer plan gets one bar, since a segment per week would be too narrow to read.
const MAX_SEGMENT_COUNT = 12;

const PlanProgress = ({ plan, enrollment }) => {
    const currentWeek = useSelector(state => selectCurrentWeek(state, plan, enrollment));
    const { doneCount, workoutCount, weekFractions } = getPlanProgress(plan, enrollment);
    const fractions = plan.weeks > MAX_SEGMENT_COUNT ? [doneCount / workoutCount] : weekFractions;
    const endLabel = hasEndedEarly(plan, enrollment) ? 'Ended early' : 'Finished';
    return (
        <View style={styles.progress}>
            <Row isSpread isWrapping>
                <AppText variant="bodyStrong">
                    {enrollment.status === 'completed' ? endLabel : `Week ${currentWeek} of ${plan.weeks}`}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">
                    {doneCount} of {workoutCount} workouts done
                </AppText>
            </Row>
            <Row gap={spacing.xs}>
                {fractions.map((fraction, index) => (
                    <LinearProgress key={index} fraction={fraction} style={styles.segment} />
                ))}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    progress: { gap: 10, padding: spacing.lg },
    segment: { flex: 1 },
});

export default PlanProgress;
