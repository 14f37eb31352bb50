import { getNextMealType, sumNutrients } from '@matside/domain/nutrition';
import { useCallback, useDeferredValue } from 'react';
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
import useMealHistory from '../../src/hooks/useMealHistory';
import useRefresh from '../../src/hooks/useRefresh';
import { selectIsOnline, selectToday } from '../../src/store/environment';
import { changeNutritionTarget } from '../../src/store/nutrition/actions';
import { writeTypes } from '../../src/store/nutrition/definition';
import { selectMeals, selectMealsOnDate, selectNutritionTarget } from '../../src/store/nutrition/selectors';

const WRITE_TYPES = Object.keys(writeTypes);

/** Follows a saved meal, so that the day shows it first. */
const DeferredWeekCard = props => <WeekCard meals={useDeferredValue(useSelector(selectMeals))} {...props} />;

/** The parameter `date` holds for the day `pickedOn` only, so that the screen follows the date at midnight. */
const NutritionScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const date = route.params?.pickedOn === today ? route.params.date : today;
    const isOnline = useSelector(selectIsOnline);
    const meals = useSelector(state => selectMealsOnDate(state, date));
    const target = useSelector(selectNutritionTarget);
    const { status, reload } = useMealHistory(getWeekRange(date, today));
    const refresh = useRefresh(reload);
    const totals = sumNutrients(meals);
    const isEmpty = meals.length === 0;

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
                    <DaySummaryCard totals={totals} {...dayProps} />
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
                    {date === today && (
                        <GuidanceCard
                            totals={totals}
                            target={target}
                            date={date}
                            mealType={getNextMealType(meals)}
                        />
                    )}
                    <TargetCard
                        target={target}
                        onSave={newTarget => dispatch(changeNutritionTarget(newTarget))}
                    />
                    <DeferredWeekCard {...dayProps} />
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

export default NutritionScreen;
