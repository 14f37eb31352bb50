import { Image as ImageCompressor, Video as VideoCompressor } from 'react-native-compressor';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import mediaPicker from '../../src/native/mediaPicker';

jest.mock('react-native-compressor', () => ({
    Image: { compress: jest.fn() },
    Video: { compress: jest.fn() },
}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const URI = 'file:///cache/picked.heic';

test('closing the library resolves to null', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await mediaPicker.selectImage()).toBeNull();
});

test('denied library access rejects with permission_denied', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(mediaPicker.selectImage()).rejects.toMatchObject({ code: 'permission_denied' });
});

test('the cropper gets the size of the aspect ratio', async () => {
    ImageCropPicker.openCropper.mockResolvedValue({ path: '/cache/cropped.jpg' });

    await mediaPicker.cropImage(URI, 3 / 4);

    expect(ImageCropPicker.openCropper).toHaveBeenLastCalledWith(
        expect.objectContaining({ path: URI, width: 1200, height: 1600 }),
    );
});

test('cancelling the crop resolves to null', async () => {
    ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    expect(await mediaPicker.cropImage(URI, 1)).toBeNull();
});

test('denied storage access in the cropper rejects with permission_denied', async () => {
    ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });

    await expect(mediaPicker.cropImage(URI, 1)).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a compressed image is a JPEG with a file URI', async () => {
    ImageCompressor.compress.mockResolvedValue('/cache/small.jpg');

    expect(await mediaPicker.compressImage(URI)).toEqual({
        uri: 'file:///cache/small.jpg',
        name: 'photo.jpg',
        type: 'image/jpeg',
    });
});

test('the library offers videos as MP4', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.mp4' }] });

    expect(await mediaPicker.selectVideo()).toBe('file:///cache/picked.mp4');
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
        expect.objectContaining({ mediaType: 'video', formatAsMp4: true }),
    );
});

test('a compressed video is an MP4 with a file URI', async () => {
    VideoCompressor.compress.mockResolvedValue('/cache/small.mp4');

    expect(await mediaPicker.compressVideo(URI)).toEqual({
        uri: 'file:///cache/small.mp4',
        name: 'video.mp4',
        type: 'video/mp4',
    });
});
