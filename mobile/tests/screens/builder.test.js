import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();
const coach = buildUser({ role: 'coach', displayName: 'Theo' });

const buildExercise = (id, name) => ({
    id,
    name,
    ownerCoachId: coach.id,
    category: 'strength',
    instructions: '',
    equipment: [],
    muscles: [],
});

const WORKOUT = {
    id: 'legs',
    title: 'Legs',
    ownerCoachId: coach.id,
    estMinutes: 10,
    blocks: [
        { exerciseId: 'squat', format: 'sets', sets: 3, reps: 10, weightKg: 60 },
        { exerciseId: 'lunge', format: 'sets', sets: 3, reps: 12 },
    ],
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const openBuilder = async (kindLabel, user = coach) => {
    const exercises = [buildExercise('squat', 'Squat'), buildExercise('lunge', 'Lunge')];
    const services = await createSignedInServices(api, {
        user,
        collections: { exercises, workouts: [WORKOUT] },
    });
    await api.stubResponse('GET', '/clients', { status: 503 });
    launchApp(services);
    await userEvent.press(await screen.findByRole('tab', { name: 'Builder' }));
    await userEvent.press(await screen.findByRole('tab', { name: kindLabel }));
    return services;
};

const saveAndGetBlocks = async () => {
    await pressButton('Save');
    await screen.findByText('Workout saved');
    return (await api.getState()).collections.workouts[0].blocks;
};

test('an accessibility action reorders the blocks', async () => {
    await openBuilder('Workouts');
    await pressButton(/^Legs/);

    const squatBlock = await screen.findByRole('button', { name: /^Squat/ });
    fireEvent(squatBlock, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

    expect((await saveAndGetBlocks()).map(block => block.exerciseId)).toEqual(['lunge', 'squat']);
});

test('an imperial coach who does not edit a weight keeps its stored value', async () => {
    await openBuilder('Workouts', { ...coach, units: 'imperial' });
    await pressButton(/^Legs/);

    expect((await saveAndGetBlocks())[0].weightKg).toBe(60);
});

test('an edit made after a lost response is saved', async () => {
    await openBuilder('Exercises');
    await api.stubResponse('POST', '/exercises', { isResponseLost: true, times: 1 });
    await pressButton('New exercise');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Row');
    await pressButton('Save');
    await screen.findByText(/We couldn’t reach Matside/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Towel row');
    await pressButton('Save');
    await screen.findByText('Exercise saved');

    const { exercises } = (await api.getState()).collections;
    expect(exercises.map(exercise => exercise.name)).toEqual(['Squat', 'Lunge', 'Towel row']);
});

test('a video leaves the audio focus to the user’s music', async () => {
    const { mediaPicker } = await openBuilder('Exercises');
    mediaPicker.selectVideo = async () => 'data:video/mp4;base64,AAAA';
    await api.stubResponse('POST', '/media', { status: 201, body: { key: 'video' } });
    await api.stubResponse('GET', '/media/video', { body: { url: `${api.url}/video.mp4` } });
    await pressButton('New exercise');

    await pressButton('Add a video');

    const video = await screen.findByTestId('video');
    expect(video.props).toMatchObject({ disableFocus: true, disableAudioSessionManagement: true });
});
