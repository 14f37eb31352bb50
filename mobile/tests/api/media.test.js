import http from '../../src/api/http';
import { uploadMedia } from '../../src/api/media';

const FILE_STORE = { toFormPart: async () => 'video' };

/** Starts an upload that never gets a response, and resolves to the options of its request. */
const startStalledUpload = async () => {
    const post = jest.spyOn(http, 'post').mockReturnValue(new Promise(() => {}));
    uploadMedia({}, FILE_STORE);
    await jest.advanceTimersByTimeAsync(0);
    return post.mock.lastCall[2];
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload is aborted after 60 seconds without progress', async () => {
    const { signal } = await startStalledUpload();

    jest.advanceTimersByTime(60_000);

    expect(signal.aborted).toBe(true);
});

test('progress restarts the stall timeout', async () => {
    const { signal, onUploadProgress } = await startStalledUpload();

    jest.advanceTimersByTime(59_000);
    onUploadProgress({ progress: 0.1 });
    jest.advanceTimersByTime(59_000);

    expect(signal.aborted).toBe(false);
});
