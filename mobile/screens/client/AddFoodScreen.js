import { addDays } from '@matside/domain/dates';
import { MAX_FOOD_QUERY_LENGTH, sumNutrients } from '@matside/domain/nutrition';
import { memo, startTransition, useDeferredValue, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import CopyMealRow from '../../components/nutrition/CopyMealRow';
import FoodSearchResults from '../../components/nutrition/FoodSearchResults';
import OwnFoodList from '../../components/nutrition/OwnFoodList';
import PortionSheet from '../../components/nutrition/PortionSheet';
import SelectionFooter from '../../components/nutrition/SelectionFooter';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import useFoodLogging from '../../src/hooks/useFoodLogging';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { selectToday } from '../../src/store/environment';
import { selectMealsOnDate } from '../../src/store/nutrition/selectors';
import { formatDay } from '../../src/utils/format';
import { scaleServings } from '../../src/utils/mealForm';
import { MEAL_TYPE_OPTIONS } from '../../src/utils/nutritionFormat';

const AddFoodHeader = memo(({ date }) => {
    const today = useSelector(selectToday);
    return (
        <StackHeader
            title="Add food"
            backIcon="close"
            backLabel="Close"
            subtitle={
                <AppText variant="small" color="onSurfaceMuted" maxFontSizeMultiplier={1.4}>
                    {formatDay(date, today)}
                </AppText>
            }
        />
    );
});

const AddFoodScreen = ({ navigation, route }) => {
    const { date } = route.params;
    const previousDayMeals = useSelector(state => selectMealsOnDate(state, addDays(date, -1)), shallowEqual);
    const addFoods = useFoodLogging();
    const [mealType, setMealType] = useState(route.params.mealType);
    const [searchText, setSearchText] = useState('');
    const [selectedFoods, setSelectedFoods] = useState([]);
    const [tableFood, setTableFood] = useState(null);
    const [isSaving, setIsSaving] = useState(false);
    const hasSelection = selectedFoods.length > 0;
    // The first selection shows its check mark before the footer resizes the list.
    const hasFooter = useDeferredValue(hasSelection) && hasSelection;
    const scaledFoods = selectedFoods.map(food => scaleServings(food, food.servingCount));
    const leave = useLeaveGuard(hasSelection);
    const query = searchText.trim();
    const previousMeals = previousDayMeals.filter(meal => meal.mealType === mealType);

    const saveFoods = async foods => {
        startTransition(() => setIsSaving(true));
        if (await addFoods(foods, { date, mealType })) {
            leave();
        } else {
            setIsSaving(false);
        }
    };

    const handlePortionChoice = food => {
        const otherFoods = selectedFoods.filter(other => other.name !== food.name);
        setSelectedFoods([...otherFoods, { ...food, servingCount: 1 }]);
        setTableFood(null);
        setSearchText('');
    };

    // With a selection still to add, the form returns here; otherwise it returns to the day.
    const openMealForm = () =>
        navigation[hasSelection ? 'navigate' : 'replace']('MealForm', { date, mealType, name: query });

    return (
        <Screen>
            <AddFoodHeader date={date} />
            <ScreenScrollView keyboardDismissMode="on-drag">
                <SegmentedControl options={MEAL_TYPE_OPTIONS} value={mealType} onChange={setMealType} />
                <SearchField
                    placeholder="Search foods"
                    maxLength={MAX_FOOD_QUERY_LENGTH}
                    value={searchText}
                    onChange={setSearchText}
                />
                <ListCard>
                    <ListRow
                        title="Enter a new food"
                        titleColor="primary"
                        leading={<AppIcon name="create-outline" size={22} color="primary" />}
                        onPress={openMealForm}
                    />
                    {query === '' && previousMeals.length > 0 && (
                        <CopyMealRow
                            date={date}
                            meals={previousMeals}
                            onPress={() => saveFoods([...scaledFoods, ...previousMeals])}
                        />
                    )}
                </ListCard>
                <OwnFoodList query={query} selectedFoods={selectedFoods} onChange={setSelectedFoods} />
                <FoodSearchResults query={query} onSelect={setTableFood} />
            </ScreenScrollView>
            {hasFooter && (
                <SelectionFooter
                    date={date}
                    mealType={mealType}
                    addition={sumNutrients(scaledFoods)}
                    // The results need the room while the keyboard is open.
                    hasTotals={query === ''}
                    isSaving={isSaving}
                    onSave={() => saveFoods(scaledFoods)}
                />
            )}
            {tableFood && (
                <PortionSheet
                    food={tableFood}
                    onChoose={handlePortionChoice}
                    onClose={() => setTableFood(null)}
                />
            )}
        </Screen>
    );
};

export default AddFoodScreen;
