import BackgroundTasks from '../components/BackgroundTasks';
import BadgeCelebration from '../components/badges/BadgeCelebration';
import builderRoutes from './routes/builder';
import coachingRoutes from './routes/coaching';
import deviceRoutes from './routes/devices';
import libraryRoutes from './routes/library';
import mediaRoutes from './routes/media';
import nutritionRoutes from './routes/nutrition';
import playerRoutes from './routes/player';
import progressRoutes from './routes/progress';
import scheduleRoutes from './routes/schedule';
import settingsRoutes from './routes/settings';
import socialRoutes from './routes/social';
import StackNavigator from './StackNavigator';

// Each lists its screens under `client`, `coach` or `shared`.
const FEATURE_ROUTES = [
    scheduleRoutes,
    libraryRoutes,
    playerRoutes,
    coachingRoutes,
    builderRoutes,
    nutritionRoutes,
    progressRoutes,
    socialRoutes,
    mediaRoutes,
    deviceRoutes,
    settingsRoutes,
];

const TABS_BY_ROLE = {
    client: () => require('./ClientTabs').default,
    coach: () => require('./CoachTabs').default,
};

export const listScreens = role =>
    Object.assign(
        { Tabs: TABS_BY_ROLE[role] },
        ...FEATURE_ROUTES.flatMap(routes => [routes.shared, routes[role]]),
    );

const SignedInStack = ({ role }) => (
    <>
        <StackNavigator screens={listScreens(role)} />
        <BadgeCelebration />
        <BackgroundTasks />
    </>
);

export default SignedInStack;
