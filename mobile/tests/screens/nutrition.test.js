import { screen, userEvent } from '@testing-library/react-native';
import { parseMealValues, toMealValues } from '../../src/utils/mealForm';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const openMealForm = async () => {
    await userEvent.press(await screen.findByRole('tab', { name: 'Nutrition' }));
    await pressButton('Add food to lunch');
    await pressButton('Enter a new food');
    await userEvent.type(await screen.findByLabelText('Food'), 'Soup');
};

test('calories past the range get the range beside the field', async () => {
    launchApp(await createSignedInServices(api));
    await openMealForm();

    await userEvent.type(screen.getByLabelText('Calories'), '5001');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 0 to 5,000 kcal')).toBeOnTheScreen();
});

test('a meal that the server rejects reopens with its values', async () => {
    const services = await createSignedInServices(api);
    await api.stubResponse('POST', '/meals', { status: 400, body: { message: 'Check the date' } });
    launchApp(services);
    await openMealForm();
    await userEvent.type(screen.getByLabelText('Calories'), '300');
    await pressButton('Save');

    await pressButton('Fix');

    expect(await screen.findByLabelText('Calories')).toHaveDisplayValue('300');
});

test('a macro that the user did not edit keeps its unrounded value', () => {
    const meal = {
        date: '2026-06-10',
        mealType: 'lunch',
        name: 'Soup',
        kcal: 300,
        proteinG: 12.345,
        fatG: 1.234,
    };

    const fields = parseMealValues({ ...toMealValues(meal), fatG: '2,5' }, meal);

    expect(fields).toMatchObject({ proteinG: 12.345, carbsG: 0, fatG: 2.5 });
});
