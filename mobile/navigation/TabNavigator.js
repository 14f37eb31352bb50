import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** A tab is `{ name, icon, getComponent }`; `icon` names the filled Ionicon. */
const TabNavigator = ({ tabs }) => (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        {tabs.map(({ name, icon, getComponent }) => (
            <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
        ))}
    </Tab.Navigator>
);

export default TabNavigator;
