import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

// Each screen renders its own header.
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `loadersByName` maps a route name to a function that requires its screen, so that it loads on first use. */
export const renderScreens = loadersByName =>
    Object.entries(loadersByName).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
    ));
