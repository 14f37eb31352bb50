import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import AnimatedFigure from '../../components/figure/AnimatedFigure';
import Figure from '../../components/figure/Figure';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = () => act(() => jest.advanceTimersByTime(500));

const listPartTransforms = () =>
    screen.root
        .findAll(node => node.props.jestAnimatedStyle && typeof node.type === 'string')
        .map(part => getAnimatedStyle(part).transform);

/** Returns a mock that is called for each React commit of `figure`. */
const renderFigure = figure => {
    const onRender = jest.fn();
    render(
        <NavigationContainer>
            <Profiler id="figure" onRender={onRender}>
                {figure}
            </Profiler>
        </NavigationContainer>,
    );
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
    advanceTime();
    return onRender;
};

test('a playing figure moves without a React render', () => {
    const onRender = renderFigure(<Figure isPlaying demonstrationKey="reverseLunge" />);
    const transforms = listPartTransforms();
    onRender.mockClear();

    advanceTime();

    expect(listPartTransforms()).not.toEqual(transforms);
    expect(onRender).not.toHaveBeenCalled();
});

test('a paused figure keeps its pose', () => {
    renderFigure(<AnimatedFigure isPaused demonstrationKey="reverseLunge" />);
    const transforms = listPartTransforms();

    advanceTime();

    expect(transforms).not.toHaveLength(0);
    expect(listPartTransforms()).toEqual(transforms);
});

test('a demonstration key from a newer server draws nothing', () => {
    renderFigure(<Figure isPlaying demonstrationKey="moonSquat" />);

    expect(screen.toJSON().children).toBeNull();
});
