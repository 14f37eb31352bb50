import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/TabBar';
import TabPreloader from './TabPreloader';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const renderLayout = props => <TabPreloader {...props} />;

/** A tab is `{ name, icon, getComponent, isPreloaded }`; `icon` names the filled Ionicon. */
const TabNavigator = ({ tabs }) => (
    <Tab.Navigator
        tabBar={renderTabBar}
        layout={renderLayout}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
        {tabs.map(({ name, getComponent, ...options }) => (
            <Tab.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
    </Tab.Navigator>
);

export default TabNavigator;
