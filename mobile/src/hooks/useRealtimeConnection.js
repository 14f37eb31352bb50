import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { startRealtime } from '../store/chat/realtime';
import { refetchCommunities } from '../store/communities/queries';
import { selectLastPublishedWriteId } from '../store/communities/selectors';
import { selectIsOnline } from '../store/environment';

/** Keeps the socket open while the phone is online, and the feeds current. */
const useRealtimeConnection = () => {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const publishedWriteId = useSelector(selectLastPublishedWriteId);

    useEffect(() => (isOnline ? dispatch(startRealtime()) : undefined), [dispatch, isOnline]);

    // The user's own post must reach the feed before it leaves the queue, with or without the socket.
    useEffect(() => {
        if (publishedWriteId) {
            dispatch(refetchCommunities());
        }
    }, [dispatch, publishedWriteId]);
};

export default useRealtimeConnection;
