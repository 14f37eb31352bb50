import { useImperativeHandle, useRef } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit';

const CAMERA_TYPES = { back: CameraType.Back, front: CameraType.Front };

/** The live picture of the `back` or `front` camera. `ref.capture()` resolves to the URI of a photo. */
const CameraView = ({ ref, facing, style }) => {
    const cameraRef = useRef(null);
    useImperativeHandle(ref, () => ({ capture: async () => (await cameraRef.current.capture()).uri }), []);
    return (
        <Camera
            ref={cameraRef}
            cameraType={CAMERA_TYPES[facing]}
            flashMode="off"
            resizeMode="contain"
            style={style}
        />
    );
};

export default CameraView;
