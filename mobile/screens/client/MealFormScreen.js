import { formatNumber } from '@matside/domain/numbers';
import { listFoodHints, scaleNutrients, validateMeal } from '@matside/domain/nutrition';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import FoodHints from '../../components/nutrition/FoodHints';
import MealFields from '../../components/nutrition/MealFields';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import Stepper from '../../components/Stepper';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { addMeal, changeMeal, removeMeals, restoreMeal } from '../../src/store/nutrition/actions';
import { selectMealById } from '../../src/store/nutrition/selectors';
import { selectWriteById } from '../../src/store/writeQueue';
import { formatShortDate } from '../../src/utils/format';
import { describeImport } from '../../src/utils/healthFormat';
import { formatNutrientFields, parseMealValues, toMealValues } from '../../src/utils/mealForm';
import { formatServings } from '../../src/utils/nutritionFormat';

const SERVING_RANGE = { min: 0.25, max: 10 };

/** Takes `mealId` to edit a meal, `failedWriteId` to correct one, or `date`, `mealType` and `name` to add one. */
const MealFormScreen = ({ route }) => {
    const { mealId, failedWriteId, ...newMealFields } = route.params;
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    const storedMeal = useSelector(state => selectMealById(state, mealId));
    const failedWrite = useSelector(state => selectWriteById(state, failedWriteId));
    // Both leave the store while the screen closes.
    const [meal] = useState(failedWrite?.payload ?? storedMeal ?? newMealFields);
    const [isEditing] = useState(Boolean(mealId) || failedWrite?.type === 'updateMeal');
    const [servingCount, setServingCount] = useState(1);

    const form = useFormState({
        initialValues: toMealValues(meal),
        initialErrors: failedWrite?.error?.errors,
        parse: values => parseMealValues(values, meal),
        validate: fields => validateMeal(fields, { today, storedDate: storedMeal?.date }),
        onSubmit: async fields => {
            await dispatch((isEditing ? changeMeal : addMeal)({ ...meal, ...fields }, { failedWriteId }));
            // The day that the user returns to no longer lists it.
            if (fields.date !== meal.date) {
                showSnackbar(`Saved for ${formatShortDate(fields.date, today)}`);
            }
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);
    const typedFood = parseMealValues(form.values, meal);

    const handleServingChange = count => {
        setServingCount(count);
        const nutrientFields = formatNutrientFields(scaleNutrients(meal, count));
        form.setValues({ ...form.values, ...nutrientFields, portion: formatServings(count, meal.portion) });
    };

    const deleteWithUndo = async () => {
        await dispatch(removeMeals([meal]));
        showSnackbar(`${meal.name} deleted`, { label: 'Undo', onPress: () => dispatch(restoreMeal(meal)) });
        leave();
    };

    return (
        <Screen>
            <StackHeader
                title={isEditing ? 'Edit food' : 'New food'}
                trailing={
                    mealId && (
                        <IconButton
                            icon="trash-outline"
                            label="Delete food"
                            color="danger"
                            onPress={deleteWithUndo}
                        />
                    )
                }
            />
            <ScreenScrollView>
                <Notice tone="neutral" icon="sync-outline" message={describeImport(meal)} />
                <MealFields form={form} today={today}>
                    {listFoodHints(typedFood).length > 0 && (
                        <Row isWrapping>
                            <FoodHints food={typedFood} />
                        </Row>
                    )}
                    {mealId && (
                        <Stepper
                            label="Servings"
                            value={servingCount}
                            range={SERVING_RANGE}
                            step={SERVING_RANGE.min}
                            formatValue={count => `${formatNumber(count, 2)} ×`}
                            onChange={handleServingChange}
                        />
                    )}
                </MealFields>
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

export default MealFormScreen;
