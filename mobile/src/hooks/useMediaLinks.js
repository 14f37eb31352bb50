import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { getMediaLinks } from '../api/media';
import { selectIsOnline } from '../store/environment';
import { selectUserId } from '../store/session';

// Shorter than the lifetime of any signed URL.
const REUSE_MILLISECONDS = 10 * 60_000;
const MAX_ENTRY_COUNT = 500;

// `{ links, receivedAt }` by user and media key. Not in remoteApi, which would persist the signed URLs.
const entries = new Map();

const loadLinks = async (entryKey, mediaKey) => {
    const entry = entries.get(entryKey);
    if (entry && Date.now() - entry.receivedAt < REUSE_MILLISECONDS) {
        return entry.links;
    }
    try {
        const links = await getMediaLinks(mediaKey);
        if (entries.size >= MAX_ENTRY_COUNT) {
            entries.delete(entries.keys().next().value);
        }
        entries.set(entryKey, { links, receivedAt: Date.now() });
        return links;
    } catch (error) {
        // Offline, the image cache may still hold the file of an expired URL.
        if (entry && error.isRetryable) {
            return entry.links;
        }
        throw error;
    }
};

/**
 * Loads the signed URLs of `mediaKey`, unless it is null. Call `reportFailure` when a URL does not load.
 * After a failure it tries again on `retry`, and when the phone comes back online.
 */
const useMediaLinks = mediaKey => {
    const entryKey = `${useSelector(selectUserId)}:${mediaKey}`;
    const isOnline = useSelector(selectIsOnline);
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        if (mediaKey) {
            loadLinks(entryKey, mediaKey).then(
                links => isCurrent && setResult({ entryKey, links }),
                () => isCurrent && setResult({ entryKey, hasFailed: true }),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [entryKey, mediaKey, isOnline, attemptCount]);

    const { links = null, hasFailed = false } = result?.entryKey === entryKey ? result : {};
    return {
        links,
        hasFailed,
        reportFailure: () => {
            entries.delete(entryKey);
            setResult({ entryKey, hasFailed: true });
        },
        retry: () => {
            setResult(null);
            setAttemptCount(attemptCount + 1);
        },
    };
};

export default useMediaLinks;
