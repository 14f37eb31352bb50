import { renderScreens, Stack, STACK_OPTIONS } from './stack';

const SCREENS_BY_STAGE = {
    signedOut: {
        SignIn: () => require('../screens/auth/SignInScreen').default,
        CreateAccount: () => require('../screens/auth/CreateAccountScreen').default,
        PasswordReset: () => require('../screens/auth/PasswordResetScreen').default,
        NewPassword: () => require('../screens/auth/NewPasswordScreen').default,
    },
    loading: { Loading: () => require('../screens/shared/LoadingScreen').default },
    onboarding: { Onboarding: () => require('../screens/auth/OnboardingScreen').default },
};

/** The screens that come before the app itself. */
const SignedOutStack = ({ stage }) => (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens(SCREENS_BY_STAGE[stage])}</Stack.Navigator>
);

export default SignedOutStack;
