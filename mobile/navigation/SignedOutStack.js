import StackNavigator from './StackNavigator';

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
const SignedOutStack = ({ stage }) => <StackNavigator screens={SCREENS_BY_STAGE[stage]} />;

export default SignedOutStack;
