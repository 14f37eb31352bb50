import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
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
import useRecordRange from '../../src/hooks/useRecordRange';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { scheduledItems } from '../../src/store/training/collections';
import { selectOpenEnrollment } from '../../src/store/training/planSelectors';
import { startPlan } from '../../src/store/training/scheduleActions';
import { selectPlanById } from '../../src/store/training/selectors';

const listWeeks = plan =>
    Array.from({ length: plan.weeks }, (_, index) => ({
        week: index + 1,
        days: plan.days.filter(day => day.week === index + 1),
    }));

const PlanDetailScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    const plan = useSelector(state => selectPlanById(state, route.params.planId));
    const openEnrollment = useSelector(state => selectOpenEnrollment(state, route.params.planId));
    const enrollment = openEnrollment?.startDate ? openEnrollment : undefined;
    const { openOptions, sheets } = useItemOptions();
    useRecordRange(scheduledItems, { from: enrollment?.startDate, isSkipped: !enrollment });

    const form = useFormState({
        initialValues: { startDate: today },
        onSubmit: async ({ startDate }) => {
            await dispatch(startPlan(plan, startDate, openEnrollment));
            navigation.popTo('Tabs', { screen: 'Today' });
            showSnackbar(`${plan.title} is on your schedule`);
        },
    });

    if (!plan) {
        return (
            <Screen>
                <StackHeader />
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

    return (
        <Screen>
            <StackHeader title="Plan" />
            <ScreenList
                data={listWeeks(plan)}
                keyExtractor={({ week }) => String(week)}
                initialNumToRender={2}
                ListHeaderComponent={<PlanHeader plan={plan} enrollment={enrollment} />}
                renderItem={({ item }) => (
                    <PlanWeek
                        {...item}
                        startDate={form.values.startDate}
                        enrollment={enrollment}
                        onOpenOptions={openOptions}
                    />
                )}
            />
            {enrollment ? <RunningPlanFooter enrollment={enrollment} /> : <StartPlanFooter form={form} />}
            {sheets}
        </Screen>
    );
};

export default PlanDetailScreen;
