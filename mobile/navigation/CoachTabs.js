import TabNavigator from './TabNavigator';

const TABS = [
    {
        name: 'Clients',
        icon: 'person-circle',
        getComponent: () => require('../screens/coach/DashboardScreen').default,
    },
    {
        name: 'Builder',
        icon: 'construct',
        getComponent: () => require('../screens/coach/BuilderScreen').default,
    },
    {
        name: 'Messages',
        icon: 'chatbubbles',
        getComponent: () => require('../screens/shared/ThreadListScreen').default,
    },
    {
        name: 'Community',
        icon: 'people',
        getComponent: () => require('../screens/shared/CommunityScreen').default,
    },
];

const CoachTabs = () => <TabNavigator tabs={TABS} />;

export default CoachTabs;
