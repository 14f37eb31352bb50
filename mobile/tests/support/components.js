import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SheetProvider from '../../components/SheetProvider';
import SnackbarProvider from '../../components/SnackbarProvider';
import { WINDOW_METRICS } from './phone';

const Providers = ({ children }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <SnackbarProvider>
                <SheetProvider>{children}</SheetProvider>
            </SnackbarProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

/** Renders a component that needs sheets or snackbars, but no store and no navigator. */
export const renderComponent = element => render(element, { wrapper: Providers });
