import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { request } from 'react-native-permissions';
import CameraView from '../../src/native/CameraView';
import permissions from '../../src/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-camera-kit', () => ({
    CameraType: { Back: 'back', Front: 'front' },
    Camera: ({ ref, cameraType }) => {
        ref.current = { capture: async () => ({ uri: `file:///cache/${cameraType}.jpg` }) };
        return null;
    },
}));

test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
])('the system’s camera permission %s is reported as %s', async (result, expected) => {
    request.mockResolvedValueOnce(result);

    expect(await permissions.requestCamera()).toBe(expected);
});

test('a capture resolves to the URI from the chosen camera', async () => {
    const ref = createRef();
    render(<CameraView ref={ref} facing="front" />);

    expect(await ref.current.capture()).toBe('file:///cache/front.jpg');
});
