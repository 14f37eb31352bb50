import http from './http';

/** @typedef {import('./schema').components['schemas']} Schemas */

// An upload may take any time in total, but fails after this long without progress.
const STALL_TIMEOUT_MILLISECONDS = 60_000;

/**
 * @param {object} file A picked file (`{ uri, name, type }`), or one that `fileStore.persist` returned.
 * @param {object} fileStore
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal] Cancels the upload.
 * @returns {Promise<Schemas['Upload']>}
 */
export const uploadMedia = async (file, fileStore, { onProgress, signal } = {}) => {
    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    signal?.addEventListener('abort', abortUpload);

    const form = new FormData();
    form.append('file', await fileStore.toFormPart(file));

    let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MILLISECONDS);
    let isSettled = false;
    const handleProgress = ({ progress = 0 }) => {
        // axios throttles these events, so one can arrive after the response.
        if (!isSettled) {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MILLISECONDS);
            onProgress?.(progress);
        }
    };

    try {
        const config = { timeout: 0, signal: controller.signal, onUploadProgress: handleProgress };
        return (await http.post('/media', form, config)).data;
    } finally {
        isSettled = true;
        clearTimeout(stallTimer);
        signal?.removeEventListener('abort', abortUpload);
    }
};

/** @returns {Promise<Schemas['MediaLinks']>} */
export const getMediaLinks = async key => (await http.get(`/media/${key}`)).data;
