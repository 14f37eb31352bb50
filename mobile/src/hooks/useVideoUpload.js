import { useEffect, useRef, useState } from 'react';
import { uploadMedia } from '../api/media';
import { useServices } from '../services/context';
import useMediaPicker from './useMediaPicker';

const RETRY_DELAYS_MILLISECONDS = [1000, 3000];
const IDLE = { status: 'idle' };

const waitFor = milliseconds => new Promise(resolve => setTimeout(resolve, milliseconds));

const uploadWithRetries = async (file, fileStore, options, delays = RETRY_DELAYS_MILLISECONDS) => {
    try {
        return await uploadMedia(file, fileStore, options);
    } catch (error) {
        if (!error.isRetryable || delays.length === 0) {
            throw error;
        }
        await waitFor(delays[0]);
        if (options.signal.aborted) {
            throw error;
        }
        return uploadWithRetries(file, fileStore, options, delays.slice(1));
    }
};

const describeFailure = error => {
    // The server's message also offers the image types.
    if (error.code === 'unsupported_media') {
        return 'We can’t use that file. Choose an MP4 or MOV video.';
    }
    return error.errors ? error.message : 'We couldn’t read that video. Choose it again.';
};

/**
 * Picks, compresses and uploads a video, then calls `onUploaded(key)`.
 * `status` is `idle`, `compressing` or `uploading` (with `fraction`), or `failed` (with `message`).
 */
const useVideoUpload = onUploaded => {
    const { fileStore } = useServices();
    const { pickVideo } = useMediaPicker();
    const [state, setState] = useState(IDLE);
    const controllerRef = useRef(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    /** Cancels the attempt in progress. A cancelled attempt no longer reports anything. */
    const beginAttempt = () => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        return { signal, report: newState => !signal.aborted && setState(newState) };
    };

    const uploadFile = async (file, { signal, report }) => {
        const onProgress = fraction => report({ status: 'uploading', fraction });
        onProgress(0);
        try {
            const { key } = await uploadWithRetries(file, fileStore, { signal, onProgress });
            report(IDLE);
            if (!signal.aborted) {
                onUploaded(key);
            }
        } catch (error) {
            report({
                status: 'failed',
                message: describeFailure(error),
                file,
                canRetry: Boolean(error.isRetryable),
            });
        }
    };

    return {
        ...state,
        chooseVideo: async () => {
            const attempt = beginAttempt();
            const file = await pickVideo({
                onProgress: fraction => attempt.report({ status: 'compressing', fraction }),
            });
            if (file && !attempt.signal.aborted) {
                await uploadFile(file, attempt);
            } else {
                attempt.report(IDLE);
            }
        },
        retry: () => uploadFile(state.file, beginAttempt()),
        cancel: () => beginAttempt().report(IDLE),
    };
};

/** Returns why a form cannot be saved yet, so that a chosen video is never left out silently. */
export const checkUploadFinished = ({ status }) => {
    if (status === 'failed') {
        return 'The video isn’t uploaded. Try it again or remove it, then save.';
    }
    return status === 'idle' ? null : 'The video is still uploading. Save once it has finished.';
};

export default useVideoUpload;
