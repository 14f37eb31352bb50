import { summarizePlan } from '@matside/domain/librarySearch';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import OverviewFooter from '../../components/builder/OverviewFooter';
import OverviewHeading from '../../components/builder/OverviewHeading';
import OverviewWeek from '../../components/builder/OverviewWeek';
import { formatEquipment } from '../../components/library/filterOptions';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StackHeader from '../../components/StackHeader';
import { selectExercisesById, selectPlanById, selectWorkoutsById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { capitalizeFirst } from '../../src/utils/format';
import { formatPlanSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';

/** Shows a plan of the coach's library without editing it. `hasActions` adds the footer. */
const PlanOverviewScreen = ({ route }) => {
    const { planId, hasActions } = route.params;
    const plan = useSelector(state => selectPlanById(state, planId));
    const workoutsById = useSelector(selectWorkoutsById);
    const { minutes, equipment } = summarizePlan(plan, workoutsById, useSelector(selectExercisesById));

    return (
        <Screen>
            <StackHeader title="Plan" />
            <ScreenList
                data={Array.from({ length: plan.weeks }, (_, index) => index + 1)}
                keyExtractor={String}
                initialNumToRender={2}
                windowSize={5}
                ListHeaderComponent={
                    <View style={styles.section}>
                        <OverviewHeading
                            coverExerciseId={getCoverExerciseId(workoutsById[plan.days[0]?.workoutId])}
                            title={plan.title}
                            summary={formatPlanSummary(plan)}
                            facts={[
                                { icon: 'speedometer-outline', label: capitalizeFirst(plan.level) },
                                { icon: 'time-outline', label: `About ${minutes} min` },
                                { icon: 'barbell-outline', label: formatEquipment(equipment) },
                            ]}
                        />
                        {Boolean(plan.description) && (
                            <AppText color="onSurfaceVariant">{plan.description}</AppText>
                        )}
                    </View>
                }
                renderItem={({ item }) => (
                    <View style={styles.section}>
                        <OverviewWeek plan={plan} week={item} />
                    </View>
                )}
            />
            {hasActions && <OverviewFooter kind="plans" recordId={planId} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    section: { gap: spacing.md },
});

export default PlanOverviewScreen;
