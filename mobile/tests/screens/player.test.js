import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { saveEntries } from '../../src/store/storage';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';
import { buildSession, PUSH_UP, SQUAT } from '../support/workoutSession';

const api = setUpFakeApi();

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const resumeWorkout = async blocks => {
    const services = await createSignedInServices(api);
    await saveEntries(services.keyValueStore, buildUser().id, 'deviceValues', {
        workoutSession: buildSession(blocks),
    });
    launchApp(services);
    await pressButton('Resume');
    await screen.findByLabelText('Set 1 reps');
    return services;
};

test('logging a set renders neither the table, the heading nor any row but it and the next', async () => {
    const services = await resumeWorkout([{ ...SQUAT, sets: 5 }, PUSH_UP]);
    services.networkMonitor.setOnline(false);
    await pressButton('Log set 1');
    // An element gets a new props object whenever the component that owns it renders.
    const listProps = () => ({
        ...Object.fromEntries(
            [1, 2, 3, 4, 5].map(number => [
                `row ${number}`,
                screen.getByLabelText(`Set ${number} reps`).props,
            ]),
        ),
        table: screen.getByText('Previous', { includeHiddenElements: true }).props,
        heading: screen.getByRole('heading', { name: 'squat' }).props,
        header: screen.getByText('Finish').props,
        actions: screen.getByText('Add a set').props,
    });
    const propsBefore = listProps();

    await pressButton('Log set 2');

    const renderedParts = Object.entries(listProps()).filter(([name, props]) => props !== propsBefore[name]);
    expect(renderedParts.map(([name]) => name)).toEqual(['row 2', 'row 3']);
});

test('a set with no reps is not logged', async () => {
    await resumeWorkout([SQUAT]);

    await userEvent.clear(screen.getByLabelText('Set 1 reps'));
    await pressButton('Log set 1');

    expect(screen.getByText('Enter your reps')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo set 1' })).not.toBeOnTheScreen();
});

test('a set that cannot be stored on the phone says so', async () => {
    const services = await resumeWorkout([SQUAT]);
    jest.spyOn(services.keyValueStore, 'setMany').mockRejectedValue(new Error('The disk is full'));

    await pressButton('Log set 1');

    expect(await screen.findByText(/We couldn’t save that on your phone/)).toBeOnTheScreen();
});

test('text typed in one block does not appear in the next', async () => {
    await resumeWorkout([SQUAT, PUSH_UP]);
    await userEvent.clear(screen.getByLabelText('Set 1 reps'));
    await userEvent.type(screen.getByLabelText('Set 1 reps'), '7');

    await pressButton('Skip exercise');

    expect(screen.getByLabelText('Set 1 reps')).toHaveDisplayValue('12');
});

test('a new block dismisses the keyboard', async () => {
    await resumeWorkout([SQUAT, PUSH_UP]);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Skip exercise');

    expect(dismissKeyboard).toHaveBeenCalled();
});

test('every row of a long block shows that block after another long one', async () => {
    await resumeWorkout([
        { ...SQUAT, sets: 8 },
        { ...PUSH_UP, sets: 7 },
    ]);

    await pressButton('Skip exercise');

    const repsInputs = screen.getAllByLabelText(/^Set \d reps$/);
    expect(repsInputs.map(input => input.props.value)).toEqual(Array(7).fill('12'));
});

test('the player stays on screen while the end of its workout is being stored', async () => {
    const services = await resumeWorkout([{ ...SQUAT, sets: 1 }]);
    await pressButton('Log set 1');
    const { setMany } = services.keyValueStore;
    const holdsSession = entries => Object.keys(entries).some(key => key.endsWith('/workoutSession'));
    const setManySpy = jest
        .spyOn(services.keyValueStore, 'setMany')
        .mockImplementation(entries => (holdsSession(entries) ? new Promise(() => {}) : setMany(entries)));

    await pressButton('Finish workout');
    await waitFor(() => expect(setManySpy.mock.calls.flat().some(holdsSession)).toBe(true));

    expect(screen.getByRole('heading', { name: 'squat' })).toBeOnTheScreen();
});
