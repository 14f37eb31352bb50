import TabNavigator from './TabNavigator';

const TABS = [
    { name: 'Today', icon: 'today', getComponent: () => require('../screens/client/TodayScreen').default },
    {
        name: 'Train',
        icon: 'barbell',
        isPreloaded: true,
        getComponent: () => require('../screens/client/TrainScreen').default,
    },
    {
        name: 'Nutrition',
        icon: 'restaurant',
        isPreloaded: true,
        getComponent: () => require('../screens/client/NutritionScreen').default,
    },
    {
        name: 'Progress',
        icon: 'stats-chart',
        isPreloaded: true,
        getComponent: () => require('../screens/client/ProgressScreen').default,
    },
    {
        name: 'Community',
        icon: 'people',
        getComponent: () => require('../screens/shared/CommunityScreen').default,
    },
];

const ClientTabs = () => <TabNavigator tabs={TABS} />;

export default ClientTabs;
