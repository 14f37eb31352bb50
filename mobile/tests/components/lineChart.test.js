import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import LineChart from '../../components/LineChart';

const POINTS = [
    { date: '2026-06-01', value: 72 },
    { date: '2026-06-08', value: 71 },
];

test('the area and the line get no accessibilityHint, which an SVG element rejects', () => {
    render(<LineChart points={POINTS} label="Weight chart" />);

    fireEvent(screen.getByLabelText('Weight chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });

    const paths = screen.UNSAFE_getAllByType(Path);
    expect(paths.map(({ props }) => 'accessibilityHint' in props)).toEqual([false, false]);
});
