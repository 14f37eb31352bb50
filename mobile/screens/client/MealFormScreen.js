import { listFoodHints, validateMeal } from '@matside/domain/nutrition';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import FoodHints from '../../components/nutrition/FoodHints';
import MealFields from '../../components/nutrition/MealFields';
import ServingStepper from '../../components/nutrition/ServingStepper';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { addMeal, changeMeal, removeMeals, restoreMeal } from '../../src/store/nutrition/actions';
import { selectMealById } from '../../src/store/nutrition/selectors';
import { formatShortDate } from '../../src/utils/format';
import { describeImport } from '../../src/utils/healthFormat';
import { parseMealValues, scaleServings, toMealValues } from '../../src/utils/mealForm';

/** Takes `mealId` to edit a meal, `failedWriteId` to correct one, or `date`, `mealType` and `name` to add one. */
const MealFormScreen = ({ route }) => {
    const { mealId, failedWriteId, ...newMealFields } = route.params;
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    const { record, isNew, errors } = useEditedRecord(state => selectMealById(state, mealId), failedWriteId);
    const meal = record ?? newMealFields;
    const [servingCount, setServingCount] = useState(1);

    const form = useFormState({
        initialValues: toMealValues(meal),
        initialErrors: errors,
        parse: values => parseMealValues(values, meal),
        validate: fields => validateMeal(fields, { today, storedDate: mealId && meal.date }),
        onSubmit: async fields => {
            await dispatch((isNew ? addMeal : changeMeal)({ ...meal, ...fields }, { failedWriteId }));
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
        const { name, date, mealType } = form.values;
        form.setValues({ ...toMealValues(scaleServings(meal, count)), name, date, mealType });
    };

    const deleteWithUndo = async () => {
        leave();
        await dispatch(removeMeals([meal]));
        showSnackbar(`${meal.name} deleted`, { label: 'Undo', onPress: () => dispatch(restoreMeal(meal)) });
    };

    return (
        <Screen>
            <StackHeader
                title={isNew ? 'New food' : 'Edit food'}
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
                <MealFields form={form} today={today} autoFocus={!record}>
                    {listFoodHints(typedFood).length > 0 && (
                        <Row isWrapping>
                            <FoodHints food={typedFood} />
                        </Row>
                    )}
                    {mealId && (
                        <ServingStepper food={meal} value={servingCount} onChange={handleServingChange} />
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
