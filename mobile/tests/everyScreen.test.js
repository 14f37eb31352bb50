// Runs once for iOS and once for Android. A warning, or a string outside Text, fails the test.
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes';
import { createMemoryStorage } from '../dev/fakes/keyValueStore';
import { listScreens } from '../navigation/SignedInStack';
import { setUpDemoServer } from './support/demoServer';
import { launchApp } from './support/phone';

const server = setUpDemoServer();

const describeClient = ({ client, meal }) => ({
    clientId: client.id,
    clientName: client.displayName,
    today: meal.date,
    preferredWorkoutTime: client.preferredWorkoutTime,
});

// The screens that need parameters. Any other opens with none.
const PARAMS_BY_SCREEN = {
    ActivityForm: ({ item }) => ({ date: item.date }),
    AddFood: ({ meal }) => ({ date: meal.date, mealType: 'lunch' }),
    CheckInReply: data => ({ ...describeClient(data), checkIn: data.checkIn }),
    ClientActivity: describeClient,
    ClientBests: describeClient,
    ClientCheckIns: describeClient,
    ClientDetail: describeClient,
    ClientHabitForm: data => ({ ...describeClient(data), habit: data.habit }),
    ClientLog: data => ({ ...describeClient(data), logId: data.log.id }),
    ClientLogs: describeClient,
    ClientNote: data => ({ ...describeClient(data), text: '' }),
    ClientSchedule: describeClient,
    ExerciseDetail: ({ exerciseId }) => ({ exerciseId }),
    GoalForm: ({ goal }) => ({ goalId: goal.id }),
    HabitDetail: ({ habit }) => ({ habitId: habit.id }),
    ImageViewer: ({ photo }) => ({ mediaKey: photo.mediaKey }),
    LogDetail: ({ log }) => ({ logId: log.id }),
    MealForm: ({ meal }) => ({ mealId: meal.id }),
    PhotoDetail: ({ photo }) => ({ photoId: photo.id }),
    PhotoForm: () => ({
        file: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
        pose: 'front',
    }),
    PlanDetail: ({ enrollment }) => ({ planId: enrollment.planId }),
    PlanEditor: ({ enrollment }) => ({ planId: enrollment.planId }),
    PlanOverview: ({ enrollment }) => ({ planId: enrollment.planId, hasActions: true }),
    Post: ({ post }) => ({ post }),
    PostForm: ({ community }) => ({ communityId: community.id }),
    Thread: ({ client }, role) => ({ userId: role === 'client' ? client.coachId : client.id }),
    WorkoutEditor: ({ item }) => ({ workoutId: item.refId }),
    WorkoutOverview: ({ item }) => ({ workoutId: item.refId, hasActions: true }),
    WorkoutPicker: () => ({ title: 'Week 1, day 1' }),
    WorkoutPreview: ({ item }) => ({ workoutId: item.refId, scheduledItemId: item.id }),
    WorkoutSummary: ({ log }) => ({ logId: log.id }),
};

// These show the workout in progress.
const PLAYER_SCREENS = ['WorkoutPlayer', 'ExerciseSwap'];

const TAB_PATHS = [
    ['client', ['Today']],
    ...['Plans', 'Exercises', 'History'].map(section => ['client', ['Train', section]]),
    ['client', ['Nutrition']],
    ...['Goals', 'Measurements', 'Photos', 'Badges'].map(section => ['client', ['Progress', section]]),
    ['client', ['Community']],
    ...['Plans', 'Workouts', 'Exercises'].map(section => ['coach', ['Builder', section]]),
    ...['Clients', 'Messages', 'Community'].map(tab => ['coach', [tab]]),
];

const waitUntilLoaded = () => waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));

/** A phone throws on these, while the test renderer and the preview accept them. */
const listStringsOutsideText = (node = screen.toJSON()) =>
    [node].flat().flatMap(element => {
        if (typeof element === 'string') {
            return [element];
        }
        return ['Text', 'TextInput'].includes(element.type)
            ? []
            : listStringsOutsideText(element.children ?? []);
    });

const launchWithTokens = async tokens => {
    const services = createFakeServices({ apiUrl: server.url, storage: createMemoryStorage() });
    await services.tokenStore.save(tokens);
    launchApp(services);
};

const launchAs = async role => {
    await launchWithTokens(server.tokensByRole[role]);
    await screen.findByLabelText('Settings');
    await waitUntilLoaded();
};

const findScreenProps = name =>
    screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route?.name === name)[0]?.props;

const openScreen = async (firstScreenName, name, params) => {
    await act(async () => findScreenProps(firstScreenName).navigation.navigate(name, params));
    await waitUntilLoaded();
};

const listPushedScreens = role =>
    Object.keys(listScreens(role))
        .filter(name => name !== 'Tabs')
        .map(name => [role, name]);

test.each([...listPushedScreens('client'), ...listPushedScreens('coach')])(
    'a %s opens %s',
    async (role, name) => {
        await launchAs(role);
        if (PLAYER_SCREENS.includes(name)) {
            await userEvent.press(screen.getByLabelText('Start workout'));
        }

        await openScreen('Tabs', name, PARAMS_BY_SCREEN[name]?.(server.data, role) ?? {});

        expect(findScreenProps(name)).toBeDefined();
        expect(listStringsOutsideText()).toEqual([]);
    },
);

test.each(TAB_PATHS)('a %s opens the tab %j', async (role, tabNames) => {
    await launchAs(role);

    for (const tabName of tabNames) {
        await userEvent.press(await screen.findByRole('tab', { name: tabName }));
        await waitUntilLoaded();
    }

    expect(screen.getByRole('tab', { name: tabNames.at(-1) })).toBeSelected();
    expect(listStringsOutsideText()).toEqual([]);
});

test.each(['SignIn', 'CreateAccount', 'PasswordReset', 'NewPassword'])(
    'a signed-out user opens %s',
    async name => {
        await launchWithTokens(null);
        await screen.findByText('Welcome back');

        await openScreen('SignIn', name, { email: 'nora@example.com' });

        expect(findScreenProps(name)).toBeDefined();
        expect(listStringsOutsideText()).toEqual([]);
    },
);
