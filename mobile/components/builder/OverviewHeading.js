import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../src/theme';
import AppText from '../AppText';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import Pill from '../Pill';
import Row from '../Row';

/** The top of a plan's or a workout's overview. `facts` holds Pill props. */
const OverviewHeading = ({ coverExerciseId, title, summary, facts }) => (
    <View style={styles.heading}>
        <Row gap={spacing.lg}>
            <ExerciseThumbnail exerciseId={coverExerciseId} style={styles.cover} />
            <View style={styles.titles}>
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <AppText variant="small" color="onSurfaceVariant">
                    {summary}
                </AppText>
            </View>
        </Row>
        <Row isWrapping gap={6}>
            {facts.map(fact => (
                <Pill key={fact.label} {...fact} />
            ))}
        </Row>
    </View>
);

const styles = StyleSheet.create({
    heading: { gap: spacing.md },
    cover: { width: 104, height: 84, borderRadius: radii.card },
    titles: { flex: 1, gap: spacing.xs },
});

export default OverviewHeading;
