import { renderHook } from '@testing-library/react-native';
import useMediaPicker from '../../src/hooks/useMediaPicker';
import { ConfirmationContext } from '../../src/hooks/useConfirmation';
import { SnackbarContext } from '../../src/hooks/useSnackbar';
import { ServicesContext } from '../../src/services/context';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));

const VIDEO_FILE = { uri: 'file:///cache/small.mp4', name: 'video.mp4', type: 'video/mp4' };

let services;
let showSnackbar;
beforeEach(() => {
    showSnackbar = jest.fn();
    services = {
        mediaPicker: {
            selectVideo: jest.fn().mockResolvedValue('file:///cache/picked.mov'),
            compressVideo: jest.fn().mockResolvedValue(VIDEO_FILE),
        },
        permissions: { openSettings: jest.fn() },
    };
});

const Providers = ({ children }) => (
    <ServicesContext value={services}>
        <ConfirmationContext value={async () => true}>
            <SnackbarContext value={showSnackbar}>{children}</SnackbarContext>
        </ConfirmationContext>
    </ServicesContext>
);

const pickVideo = options =>
    renderHook(useMediaPicker, { wrapper: Providers }).result.current.pickVideo(options);

test('pickVideo compresses the selected video with the progress callback', async () => {
    const onProgress = jest.fn();

    expect(await pickVideo({ onProgress })).toBe(VIDEO_FILE);
    expect(services.mediaPicker.compressVideo).toHaveBeenCalledWith('file:///cache/picked.mov', onProgress);
});

test('pickVideo resolves to null when the user cancels', async () => {
    services.mediaPicker.selectVideo.mockResolvedValue(null);

    expect(await pickVideo()).toBeNull();
});

test('pickVideo reports a failed compression', async () => {
    services.mediaPicker.compressVideo.mockRejectedValue(new Error('Unsupported codec'));

    expect(await pickVideo()).toBeNull();
    expect(showSnackbar).toHaveBeenCalledWith('We couldn’t use that video. Try another one.');
});

test('pickVideo offers Settings when library access is denied', async () => {
    services.mediaPicker.selectVideo.mockRejectedValue({ code: 'permission_denied' });

    await pickVideo();

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});
