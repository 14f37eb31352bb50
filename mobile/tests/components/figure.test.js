import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import AnimatedFigure from '../../components/figure/AnimatedFigure';
import Figure from '../../components/figure/Figure';

const FRAME_COUNT = 20;

const waitForFrames = () =>
    act(async () => {
        for (let index = 0; index < FRAME_COUNT; index++) {
            await new Promise(requestAnimationFrame);
        }
    });

const listPartTransforms = () =>
    screen.root
        .findAll(node => node.props.jestAnimatedStyle && typeof node.type === 'string')
        .map(part => getAnimatedStyle(part).transform);

/** Resolves to a mock that is called for each React commit of `figure`. */
const renderFigure = async figure => {
    const onRender = jest.fn();
    render(
        <NavigationContainer>
            <Profiler id="figure" onRender={onRender}>
                {figure}
            </Profiler>
        </NavigationContainer>,
    );
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
    await waitForFrames();
    return onRender;
};

test('a playing figure moves without a React render', async () => {
    const onRender = await renderFigure(<AnimatedFigure demonstrationKey="reverseLunge" />);
    const transforms = listPartTransforms();
    onRender.mockClear();

    await waitForFrames();

    expect(listPartTransforms()).not.toEqual(transforms);
    expect(onRender).not.toHaveBeenCalled();
});

test('a paused figure keeps its pose', async () => {
    await renderFigure(<AnimatedFigure isPaused demonstrationKey="reverseLunge" />);
    const transforms = listPartTransforms();

    await waitForFrames();

    expect(transforms).not.toHaveLength(0);
    expect(listPartTransforms()).toEqual(transforms);
});

test('a demonstration key from a newer server draws nothing', async () => {
    await renderFigure(<Figure demonstrationKey="moonSquat" />);

    expect(screen.toJSON().children).toBeNull();
});
