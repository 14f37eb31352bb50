import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SheetProvider from '../components/SheetProvider';
import SnackbarProvider from '../components/SnackbarProvider';
import { selectUser } from '../src/store/account/selectors';
import { selectSession } from '../src/store/session';
import { useThemedStyles } from '../src/theme';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

/** Returns `starting`, `signedOut`, `loading`, `onboarding`, or the role of the signed-in user. */
const selectStage = state => {
    const { status } = selectSession(state);
    const user = selectUser(state);
    if (status !== 'signedIn') {
        return status;
    }
    if (!user) {
        return 'loading';
    }
    return user.displayName ? user.role : 'onboarding';
};

const createNavigationTheme = ({ isDark, colors }) => ({
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.border,
        notification: colors.primary,
    },
});

const StageNavigator = () => {
    const styles = useThemedStyles(createStyles);
    const navigationTheme = useThemedStyles(createNavigationTheme);
    const stage = useSelector(selectStage);
    const isInApp = stage === 'client' || stage === 'coach';

    // Android no longer resizes an edge-to-edge window, so both platforms pad for the keyboard.
    // The provider shrinks with the sheets and snackbars that it hosts, and then reports no bottom inset.
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
            <SafeAreaProvider>
                {stage !== 'starting' && (
                    <NavigationContainer
                        key={stage}
                        theme={navigationTheme}
                        documentTitle={{ enabled: false }}
                    >
                        <SnackbarProvider>
                            <SheetProvider>
                                {isInApp ? <SignedInStack role={stage} /> : <SignedOutStack stage={stage} />}
                            </SheetProvider>
                        </SnackbarProvider>
                    </NavigationContainer>
                )}
            </SafeAreaProvider>
        </KeyboardAvoidingView>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        root: { flex: 1, backgroundColor: colors.background },
    });

export default StageNavigator;
