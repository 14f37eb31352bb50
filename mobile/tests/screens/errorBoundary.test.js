import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import AppErrorBoundary from '../../components/AppErrorBoundary';
import { ServicesContext } from '../../src/services/context';

const error = new Error('Rendering failed');
const crashReporter = { reportError: jest.fn() };
let isBroken;

const Content = () => {
    if (isBroken) {
        throw error;
    }
    return <Text>Today</Text>;
};

beforeEach(() => {
    isBroken = true;
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
        <ServicesContext value={{ crashReporter }}>
            <AppErrorBoundary>
                <Content />
            </AppErrorBoundary>
        </ServicesContext>,
    );
});

test('a rendering error is reported', () => {
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('Back to start renders the app again', async () => {
    isBroken = false;

    await userEvent.press(screen.getByRole('button', { name: 'Back to start' }));

    expect(screen.getByText('Today')).toBeOnTheScreen();
});
