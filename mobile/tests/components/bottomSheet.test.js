import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import { renderComponent } from '../support/components';

const onClose = jest.fn();

beforeEach(() => onClose.mockClear());

const Example = ({ isOpen = true, hasUnsavedChanges }) => (
    <>
        <Text>Screen content</Text>
        {isOpen && (
            <BottomSheet title="Targets" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
                <Text>Sheet content</Text>
            </BottomSheet>
        )}
    </>
);

const openSheet = async props => {
    renderComponent(<Example {...props} />);
    await screen.findByText('Sheet content');
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('an open sheet hides the screen from screen readers', async () => {
    await openSheet();

    expect(screen.queryByText('Screen content')).toBeNull();
});

test('closing the sheet returns the screen to screen readers', async () => {
    await openSheet();

    screen.rerender(<Example isOpen={false} />);

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('a second sheet hides the first from screen readers', async () => {
    await openSheet({ hasUnsavedChanges: true });

    await pressButton('Close');

    await screen.findByText('Discard your changes?');
    expect(screen.queryByText('Sheet content')).toBeNull();
});

test('the VoiceOver escape gesture closes the sheet', async () => {
    await openSheet();

    fireEvent(screen.getByLabelText('Targets'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s back button closes the sheet in place of the screen', async () => {
    const platformStub = jest.replaceProperty(Platform, 'OS', 'android');
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    platformStub.restore();
    const [, handleBackPress] = listenerSpy.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
    ['Keep editing', 0],
    ['Discard changes', 1],
])('with unsaved changes, Close and then "%s" calls onClose %i times', async (answer, callCount) => {
    await openSheet({ hasUnsavedChanges: true });

    await pressButton('Close');
    await pressButton(answer);

    expect(onClose).toHaveBeenCalledTimes(callCount);
});

test('the content stays mounted when the first change locks the sheet', async () => {
    await openSheet();
    const content = screen.getByText('Sheet content');

    screen.rerender(<Example hasUnsavedChanges />);

    expect(content).toBeOnTheScreen();
});

test('the content captures touches only once the sheet is closing', async () => {
    await openSheet();
    const { onStartShouldSetResponderCapture: shouldCaptureTouch } = screen.getByLabelText('Targets').props;
    expect(shouldCaptureTouch()).toBe(false);

    screen.rerender(<Example isOpen={false} />);

    expect(shouldCaptureTouch()).toBe(true);
});
