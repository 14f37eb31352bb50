import { addDays } from '@matside/domain/dates';
import { selectToday } from '../../src/store/environment';
import { selectMeals } from '../../src/store/nutrition/selectors';
import { receiveRecords } from '../../src/store/records';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const DAY_COUNT = 3650;

let services;
let store;

beforeEach(async () => {
    services = await createSignedInServices(api);
    store = await launchStore(services);
    services.networkMonitor.setOnline(false);
});

const receiveTenYearsOfMeals = () => {
    const items = Array.from({ length: DAY_COUNT }, (_, index) => ({
        id: `meal-${index}`,
        date: addDays(selectToday(store.getState()), index + 1 - DAY_COUNT),
        name: 'Porridge '.repeat(30),
    }));
    return store.dispatch(receiveRecords({ meals: { items } }));
};

test('all the history that was loaded shows until the app is closed', async () => {
    await receiveTenYearsOfMeals();

    expect(selectMeals(store.getState())).toHaveLength(DAY_COUNT);
});

test('an offline launch has the most recent part of a long history', async () => {
    await receiveTenYearsOfMeals();

    const state = (await launchStore(services)).getState();

    const dates = selectMeals(state).map(meal => meal.date);
    expect(dates).toEqual(expect.arrayContaining([0, -90].map(days => addDays(selectToday(state), days))));
    expect(dates.length).toBeLessThan(DAY_COUNT / 2);
});

test('stored records that cannot be read are fetched again', async () => {
    const { getMany } = services.keyValueStore;
    services.keyValueStore.getMany = keys =>
        keys.some(key => key.includes('/records/'))
            ? Promise.reject(new Error('Row too big'))
            : getMany(keys);
    services.networkMonitor.setOnline(true);

    store = await launchStore(services);

    expect(store.getState().records.user.displayName).toBe('Nora');
});
