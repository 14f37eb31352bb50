import { screen, userEvent, waitFor } from '@testing-library/react-native';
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

test('closing the targets sheet asks before it discards a typed target', async () => {
    launchApp(await createSignedInServices(api));
    await userEvent.press(await screen.findByRole('tab', { name: 'Nutrition' }));
    await pressButton(/^Set daily targets/);
    await userEvent.type(await screen.findByLabelText('Calorie target'), '1800');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

const selectRecentFood = async food => {
    const recentFoods = [{ proteinG: 18, carbsG: 45, fatG: 6, createdAt: '2026-01-01T12:00:00Z', ...food }];
    launchApp(await createSignedInServices(api, { values: { recentFoods } }));
    await userEvent.press(await screen.findByRole('tab', { name: 'Nutrition' }));
    await pressButton('Add food to lunch');
    await userEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${food.name}`) }));
};

test('a recent food is logged with the chosen servings', async () => {
    await selectRecentFood({ name: 'Soup', portion: '1 bowl', kcal: 300 });

    await pressButton('Increase Servings');
    await pressButton('Increase Servings');
    await pressButton('Add to lunch · 450 kcal');

    await waitFor(async () =>
        expect((await api.getState()).collections.meals).toMatchObject([
            { portion: '1.5 × 1 bowl', kcal: 450, proteinG: 27 },
        ]),
    );
});

test('servings stop at the calorie limit of an entry', async () => {
    await selectRecentFood({ name: 'Feast', portion: '', kcal: 4000 });

    await pressButton('Increase Servings');

    expect(screen.getByRole('button', { name: 'Increase Servings' })).toBeDisabled();
});
