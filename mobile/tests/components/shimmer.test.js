import { render } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Shimmer from '../../components/Shimmer';
import { ServicesContext } from '../../src/services/context';

jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(),
}));

test.each([
    [false, 1000],
    [true, 0],
])('with reduce motion %s, the sweep takes %i ms', (prefersReducedMotion, expectedSpeed) => {
    useReducedMotion.mockReturnValue(prefersReducedMotion);
    const SkeletonShimmer = jest.fn(() => null);

    render(
        <ServicesContext value={{ SkeletonShimmer }}>
            <Shimmer />
        </ServicesContext>,
    );

    expect(SkeletonShimmer.mock.lastCall[0].speed).toBe(expectedSpeed);
});
