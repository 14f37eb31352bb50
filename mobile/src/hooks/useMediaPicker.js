import { useNavigation } from '@react-navigation/native';
import { waitForCapture } from '../services/captureRequest';
import { useServices } from '../services/context';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

const DENIAL_EXPLANATIONS = {
    camera: {
        title: 'Camera access is off',
        message:
            'Matside uses the camera only when you take a photo. Allow it in Settings, or choose a photo from your library.',
    },
    library: {
        title: 'Photo access is off',
        message:
            'Matside reads only the photos and videos that you choose. Allow access in Settings to add one.',
    },
};

/**
 * Returns `pickImage({ aspectRatio, source, guidePhoto })` and `pickVideo({ onProgress })`. Each resolves to a
 * compressed `{ uri, name, type }`, or to null when the user cancels or has been told why it failed.
 * With an `aspectRatio` (width ÷ height), the user crops the image. `source` is `library` or `camera`.
 * The camera shows `guidePhoto`, a progress photo, over its picture.
 */
const useMediaPicker = () => {
    const { mediaPicker, permissions } = useServices();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();

    const explainDenial = async source => {
        const buttonLabels = { confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
        if (await askConfirmation({ ...DENIAL_EXPLANATIONS[source], ...buttonLabels })) {
            await permissions.openSettings();
        }
    };

    const reportFailure = async (error, message) => {
        if (error.code === 'permission_denied') {
            await explainDenial('library');
        } else {
            showSnackbar(message);
        }
        return null;
    };

    const takePhoto = async guidePhoto => {
        const result = await permissions.requestCamera();
        if (result === 'granted') {
            navigation.navigate('Camera', { guidePhoto });
            return waitForCapture();
        }
        if (result === 'denied') {
            await explainDenial('camera');
        } else {
            showSnackbar('This phone has no camera that Matside can use.');
        }
        return null;
    };

    const pickImage = async ({ aspectRatio, source = 'library', guidePhoto } = {}) => {
        try {
            const uri = await (source === 'camera' ? takePhoto(guidePhoto) : mediaPicker.selectImage());
            const croppedUri = uri && aspectRatio ? await mediaPicker.cropImage(uri, aspectRatio) : uri;
            return croppedUri && (await mediaPicker.compressImage(croppedUri));
        } catch (error) {
            return reportFailure(error, 'We couldn’t use that photo. Try another one.');
        }
    };

    const pickVideo = async ({ onProgress } = {}) => {
        try {
            const uri = await mediaPicker.selectVideo();
            return uri && (await mediaPicker.compressVideo(uri, onProgress));
        } catch (error) {
            return reportFailure(error, 'We couldn’t use that video. Try another one.');
        }
    };

    return { pickImage, pickVideo };
};

export default useMediaPicker;
