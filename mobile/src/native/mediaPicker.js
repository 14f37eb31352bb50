import { Image as ImageCompressor, Video as VideoCompressor } from 'react-native-compressor';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

const MAX_IMAGE_SIZE = 1600;
const MAX_VIDEO_SIZE = 1280;
const JPEG_QUALITY = 0.8;

const createPermissionError = detail => Object.assign(new Error(detail), { code: 'permission_denied' });

const toFileUri = path => (path.startsWith('/') ? `file://${path}` : path);

const selectFromLibrary = async options => {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
        assetRepresentationMode: 'compatible',
        ...options,
    });
    if (errorCode) {
        const detail = `launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`;
        throw errorCode === 'permission' ? createPermissionError(detail) : new Error(detail);
    }
    return assets?.[0]?.uri ?? null;
};

/**
 * A step that the user cancels resolves to null. One that lacks access to the photo library
 * rejects with `code: 'permission_denied'`.
 */
const mediaPicker = {
    selectImage: () => selectFromLibrary({ mediaType: 'photo' }),

    selectVideo: () => selectFromLibrary({ mediaType: 'video', formatAsMp4: true }),

    /** `aspectRatio` is width ÷ height. */
    cropImage: async (uri, aspectRatio) => {
        try {
            const { path } = await ImageCropPicker.openCropper({
                path: uri,
                mediaType: 'photo',
                width: Math.round(MAX_IMAGE_SIZE * Math.min(aspectRatio, 1)),
                height: Math.round(MAX_IMAGE_SIZE / Math.max(aspectRatio, 1)),
                cropperToolbarTitle: 'Crop photo',
            });
            return toFileUri(path);
        } catch (error) {
            if (error.code === 'E_PICKER_CANCELLED') {
                return null;
            }
            throw error.code === 'E_NO_LIBRARY_PERMISSION' ? createPermissionError(error.message) : error;
        }
    },

    /** The result is a JPEG, since the server cannot decode HEIC. */
    compressImage: async uri => {
        const path = await ImageCompressor.compress(uri, {
            compressionMethod: 'manual',
            maxWidth: MAX_IMAGE_SIZE,
            maxHeight: MAX_IMAGE_SIZE,
            quality: JPEG_QUALITY,
            output: 'jpg',
        });
        return { uri: toFileUri(path), name: 'photo.jpg', type: 'image/jpeg' };
    },

    /** `onProgress` receives a fraction from 0 to 1. */
    compressVideo: async (uri, onProgress) => {
        const path = await VideoCompressor.compress(uri, { maxSize: MAX_VIDEO_SIZE }, onProgress);
        return { uri: toFileUri(path), name: 'video.mp4', type: 'video/mp4' };
    },
};

export default mediaPicker;
