import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

// Each screen renders its own header.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const REDUCED_MOTION_OPTIONS = { ...OPTIONS, animation: 'fade' };

/** `screens` maps a route name to a function that requires its screen, so that it loads on first use. */
const StackNavigator = ({ screens }) => (
    <Stack.Navigator screenOptions={useReducedMotion() ? REDUCED_MOTION_OPTIONS : OPTIONS}>
        {Object.entries(screens).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
    </Stack.Navigator>
);

export default StackNavigator;
