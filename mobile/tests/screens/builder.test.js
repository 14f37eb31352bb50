import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();
const coach = buildUser({ role: 'coach', displayName: 'Theo' });

const buildExercise = (id, name, isTimed = false) => ({
    isTimed,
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
    const exercises = [
        buildExercise('squat', 'Squat'),
        buildExercise('lunge', 'Lunge'),
        buildExercise('plank', 'Plank', true),
    ];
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

test('swapping to an exercise that is measured in time makes the block timed', async () => {
    await openBuilder('Workouts');
    await pressButton(/^Legs/);
    await pressButton(/^Lunge/);
    await pressButton('Options for Lunge');

    await pressButton('Swap exercise');
    await pressButton(/^Plank/);

    expect((await saveAndGetBlocks())[1]).toMatchObject({
        exerciseId: 'plank',
        format: 'timed',
        sets: 3,
        reps: null,
    });
});

test('an exercise links to an easier one', async () => {
    await openBuilder('Exercises');
    await pressButton(/^Lunge/);

    await pressButton('Easier version');
    await pressButton(/^Squat/);
    await pressButton('Save');

    await screen.findByText('Exercise saved');
    expect((await api.getState()).collections.exercises[1].easierExerciseId).toBe('squat');
});

describe('drafts', () => {
    const DRAFT_SUBTITLE = 'Draft exercise, not saved yet';

    /** Resolves once the draft is in the Builder's list, under the editor. */
    const typeNewExercise = async name => {
        await openBuilder('Exercises');
        await pressButton('New exercise');
        fireEvent.changeText(await screen.findByLabelText('Name'), name);
        await screen.findByText(DRAFT_SUBTITLE, { includeHiddenElements: true });
    };

    const waitUntilNoDraft = () =>
        waitFor(() => expect(screen.queryByText(DRAFT_SUBTITLE, { includeHiddenElements: true })).toBeNull());

    test('discarding the edits removes the draft', async () => {
        await typeNewExercise('Towel row');

        await pressButton('Back');
        await pressButton('Discard changes');

        await waitUntilNoDraft();
    });

    test('a draft that was kept after a failed save can be discarded', async () => {
        await typeNewExercise('Towel row');
        await api.stubResponse('POST', '/exercises', { status: 503 });
        await pressButton('Save');

        await pressButton('Discard');
        await pressButton('Discard changes');

        await waitUntilNoDraft();
    });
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
    expect(exercises.map(exercise => exercise.name)).toEqual(['Squat', 'Lunge', 'Plank', 'Towel row']);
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
