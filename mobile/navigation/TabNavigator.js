import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/TabBar';
import DeferredTab from './DeferredTab';
import TabPreloader from './TabPreloader';
import TabStoreProvider from './TabStoreProvider';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const renderLayout = props => <TabPreloader {...props} />;

const renderScreenLayout = props => <TabStoreProvider {...props} />;

/** A tab is `{ name, icon, getComponent, isPreloaded }`; `icon` names the filled Ionicon. */
const TabNavigator = ({ tabs }) => (
    <Tab.Navigator
        tabBar={renderTabBar}
        layout={renderLayout}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
    >
        {tabs.map(({ name, getComponent, ...options }, index) =>
            index === 0 ? (
                <Tab.Screen key={name} name={name} getComponent={getComponent} options={options} />
            ) : (
                <Tab.Screen key={name} name={name} options={options}>
                    {screenProps => <DeferredTab getComponent={getComponent} {...screenProps} />}
                </Tab.Screen>
            ),
        )}
    </Tab.Navigator>
);

export default TabNavigator;
