import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services/context';
import { selectIsOnline } from '../store/environment';
import { getVideoFileName } from '../store/media/videoCache';
import { selectUserId } from '../store/session';
import useMediaLinks from './useMediaLinks';

/** Finds the downloaded file of `mediaKey`, or else its signed URL. `uri` is null until one is known. */
const useVideoSource = mediaKey => {
    const { fileStore } = useServices();
    const fileName = getVideoFileName(useSelector(selectUserId), mediaKey);
    const isOnline = useSelector(selectIsOnline);
    const [lookup, setLookup] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        fileStore
            .findCachedUri(fileName)
            .catch(() => null)
            .then(uri => isCurrent && setLookup({ fileName, uri }));
        return () => {
            isCurrent = false;
        };
    }, [fileStore, fileName]);

    const isLookedUp = lookup?.fileName === fileName;
    const cachedUri = isLookedUp ? lookup.uri : null;
    const isStreamed = isLookedUp && !cachedUri;
    const { links, hasFailed, reportFailure, retry } = useMediaLinks(
        isStreamed && isOnline ? mediaKey : null,
    );

    return {
        uri: cachedUri ?? links?.url ?? null,
        isUnavailable: isStreamed && (!isOnline || hasFailed),
        // A downloaded file that does not play is streamed instead.
        reportFailure: cachedUri ? () => setLookup({ fileName, uri: null }) : reportFailure,
        retry,
    };
};

export default useVideoSource;
