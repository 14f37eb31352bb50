import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import LinearProgress from '../../components/LinearProgress';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('live text is announced when it changes, and not when it mounts', () => {
    render(<AppText aria-live="polite">Round {1}</AppText>);

    screen.rerender(<AppText aria-live="polite">Round {2}</AppText>);

    expect(announceForAccessibility.mock.calls).toEqual([['Round 2']]);
});

test('a field announces its error', () => {
    render(<TextField label="Name" hint="Your coach sees it" />);

    screen.rerender(<TextField label="Name" hint="Your coach sees it" error="Enter a name" />);

    expect(announceForAccessibility.mock.calls).toEqual([['Enter a name']]);
});

test('the error of a field is the hint of its input', () => {
    render(<TextField label="Name" error="Enter a name" />);

    expect(screen.getByHintText('Enter a name')).toBe(screen.getByLabelText('Name'));
});

test('a numeric field has a key that closes the keypad', () => {
    render(<TextField label="Weight" inputMode="decimal" />);

    expect(screen.getByLabelText('Weight')).toHaveProp('enterKeyHint', 'done');
});

test('a toggle row is one labelled switch', () => {
    render(<ToggleRow title="Publish" value onChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toHaveAccessibleName('Publish');
    expect(screen.getByRole('switch')).toBeChecked();
});

test('pressing the title of a toggle row toggles it', async () => {
    const onChange = jest.fn();
    render(<ToggleRow title="Publish" value={false} onChange={onChange} />);

    await userEvent.press(screen.getByText('Publish'));

    expect(onChange).toHaveBeenCalledWith(true);
});

test('a labelled progress bar is an accessibility element with its value', () => {
    render(<LinearProgress fraction={0.4} label="Protein" />);

    expect(screen.getByRole('progressbar', { name: 'Protein' })).toHaveAccessibilityValue({ now: 40 });
});

test('nested text sets no line height, which would clip its parent on Android', () => {
    render(
        <AppText variant="numeral">
            72<AppText variant="small">kg</AppText>
        </AppText>,
    );

    expect(StyleSheet.flatten(screen.getByText('kg').props.style).lineHeight).toBeUndefined();
});
