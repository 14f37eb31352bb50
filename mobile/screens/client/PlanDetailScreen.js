import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import OverlayHeader from '../../components/OverlayHeader';
import PlanHeader from '../../components/plans/PlanHeader';
import PlanWeek from '../../components/plans/PlanWeek';
import RunningPlanFooter from '../../components/plans/RunningPlanFooter';
import StartPlanFooter from '../../components/plans/StartPlanFooter';
import useItemOptions from '../../components/schedule/useItemOptions';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useFormState from '../../src/hooks/useFormState';
import usePlanHistory from '../../src/hooks/usePlanHistory';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { selectOpenEnrollment } from '../../src/store/training/planSelectors';
import { startPlan } from '../../src/store/training/scheduleActions';
import { selectEnrollmentById, selectPlanById } from '../../src/store/training/selectors';
import { sizes } from '../../src/theme';

const COVER_HEIGHT_FRACTION = 0.25;

const listWeeks = plan =>
    Array.from({ length: plan.weeks }, (_, index) => ({
        week: index + 1,
        days: plan.days.filter(day => day.week === index + 1),
    }));

/** Shows the plan `planId`: as the user follows it, as it went in `finishedEnrollmentId`, or before its start. */
const PlanDetailScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    const plan = useSelector(state => selectPlanById(state, route.params.planId));
    const openEnrollment = useSelector(state => selectOpenEnrollment(state, route.params.planId));
    const finishedEnrollment = useSelector(state =>
        selectEnrollmentById(state, route.params.finishedEnrollmentId),
    );
    const isRunning = Boolean(openEnrollment?.startDate);
    const enrollment = isRunning ? openEnrollment : finishedEnrollment;
    const assignment = isRunning ? undefined : openEnrollment;
    const coverHeight = useWindowDimensions().height * COVER_HEIGHT_FRACTION;
    const [isPastCover, setIsPastCover] = useState(false);
    const { openOptions, sheets } = useItemOptions();
    usePlanHistory(enrollment);

    const form = useFormState({
        initialValues: { startDate: today },
        onSubmit: async ({ startDate }) => {
            await dispatch(startPlan(plan, startDate, assignment));
            navigation.popTo('Tabs', { screen: 'Today' });
            showSnackbar(`${plan.title} is on your schedule`);
        },
    });

    if (!plan) {
        return (
            <Screen>
                <StackHeader title="Plan" />
                <ScreenScrollView>
                    <EmptyState
                        icon="barbell-outline"
                        title="This plan isn’t available"
                        message="Go back to see the plans you can start."
                    />
                </ScreenScrollView>
            </Screen>
        );
    }

    const handleScroll = ({ nativeEvent }) =>
        setIsPastCover(nativeEvent.contentOffset.y > coverHeight - sizes.control);

    return (
        <Screen isFullBleed>
            <OverlayHeader title={plan.title} isSolid={isPastCover} />
            <ScreenList
                data={listWeeks(plan)}
                keyExtractor={({ week }) => String(week)}
                initialNumToRender={2}
                onScroll={handleScroll}
                scrollEventThrottle={50}
                contentStyle={styles.content}
                ListHeaderComponent={
                    <PlanHeader
                        plan={plan}
                        enrollment={enrollment}
                        assignment={assignment}
                        coverHeight={coverHeight}
                    />
                }
                renderItem={({ item }) => (
                    <PlanWeek
                        {...item}
                        startDate={form.values.startDate}
                        enrollment={enrollment}
                        onOpenOptions={openOptions}
                    />
                )}
            />
            {isRunning ? (
                <RunningPlanFooter enrollment={enrollment} />
            ) : (
                <StartPlanFooter form={form} label={enrollment ? 'Start again' : 'Start plan'} />
            )}
            {sheets}
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { paddingTop: 0 },
});

export default PlanDetailScreen;
