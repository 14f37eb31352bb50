import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import Notice from '../../components/Notice';
import DaySummaryCard from '../../components/nutrition/DaySummaryCard';
import EditableMealCards from '../../components/nutrition/EditableMealCards';
import GuidanceCard from '../../components/nutrition/GuidanceCard';
import TargetCard from '../../components/nutrition/TargetCard';
import WeekCard, { getWeekRange } from '../../components/nutrition/WeekCard';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import SnapshotContent from '../../components/SnapshotContent';
import TopBar from '../../components/TopBar';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import useMealHistory from '../../src/hooks/useMealHistory';
import useRefresh from '../../src/hooks/useRefresh';
import { selectIsOnline, selectToday } from '../../src/store/environment';
import { changeNutritionTarget } from '../../src/store/nutrition/actions';
import { writeTypes } from '../../src/store/nutrition/definition';
import {
    selectMeals,
    selectMealsOnDate,
    selectNutritionTarget,
    selectTotalsOnDate,
} from '../../src/store/nutrition/selectors';

const WRITE_TYPES = Object.keys(writeTypes);

const OwnDaySummaryCard = props => {
    const totals = useIdleSelector(state => selectTotalsOnDate(state, props.date));
    return <DaySummaryCard totals={totals} {...props} />;
};

const OwnWeekCard = props => <WeekCard meals={useIdleSelector(selectMeals)} {...props} />;

/** The parameter `date` holds for the day `pickedOn` only, so that the screen follows the date at midnight. */
const NutritionScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const date = route.params?.pickedOn === today ? route.params.date : today;
    const isOnline = useSelector(selectIsOnline);
    const isEmpty = useSelector(state => selectMealsOnDate(state, date).length === 0);
    const target = useSelector(selectNutritionTarget);
    const { status, reload } = useMealHistory(getWeekRange(date, today));
    const refresh = useRefresh(reload);
    const hasTarget = Boolean(target.kcal || target.proteinG);

    const changeDate = useCallback(
        newDate => navigation.setParams({ date: newDate, pickedOn: today }),
        [navigation, today],
    );
    const dayProps = { date, today, target, onDateChange: changeDate };

    return (
        <Screen>
            <TopBar title="Nutrition" />
            <ScreenScrollView refresh={refresh}>
                <OfflineBanner />
                <FailedWriteList types={WRITE_TYPES} />
                <SnapshotContent>
                    <OwnDaySummaryCard {...dayProps} />
                    {status === 'unavailable' && (
                        <Notice
                            tone="warning"
                            icon="cloud-offline-outline"
                            message="We couldn’t load this week, so some meals may be missing. You can still add food."
                            action={isOnline && { label: 'Try again', onPress: reload }}
                        />
                    )}
                    {isEmpty && status === 'loaded' && (
                        <EmptyState
                            icon="restaurant-outline"
                            title={date === today ? 'No meals today' : 'No meals on this day'}
                            message="Add what you ate to see your totals."
                            action={{
                                label: 'Add food',
                                icon: 'add',
                                onPress: () =>
                                    navigation.navigate('AddFood', { date, mealType: 'breakfast' }),
                            }}
                        />
                    )}
                    {isEmpty && status === 'loading' ? <Skeleton /> : <EditableMealCards date={date} />}
                    {date === today && hasTarget && <GuidanceCard target={target} date={date} />}
                    <TargetCard
                        target={target}
                        onSave={newTarget => dispatch(changeNutritionTarget(newTarget))}
                    />
                    <OwnWeekCard {...dayProps} />
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

export default NutritionScreen;
