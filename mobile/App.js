import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import AppErrorBoundary from './components/AppErrorBoundary';
import UserThemeProvider from './components/UserThemeProvider';
import StageNavigator from './navigation/StageNavigator';
import { ServicesContext } from './src/services/context';
import { createAppStore } from './src/store/createAppStore';
import { startApp } from './src/store/lifecycle';

/** `services` holds everything that differs between a phone, the preview and the tests. */
const App = ({ services }) => {
    const [store] = useState(() => createAppStore(services));

    useEffect(() => store.dispatch(startApp()), [store]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <SafeAreaProvider>
                        <UserThemeProvider>
                            <AppErrorBoundary>
                                <StageNavigator />
                            </AppErrorBoundary>
                        </UserThemeProvider>
                    </SafeAreaProvider>
                </StoreProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

export default App;
