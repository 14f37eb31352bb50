import { openSocket, subscribeToEvent } from '../../api/socket';
import { refetchCommunities } from '../communities/queries';
import { remoteApi } from '../remoteApi';
import { requestSnapshot } from '../sync';
import { receiveMessage, receiveReceipt } from './actions';

const REFETCH_DEBOUNCE_MILLISECONDS = 400;

/** Calls in quick succession share one run, which later calls do not postpone. */
const createDebouncer = run => {
    let timer = null;
    return {
        schedule: () => {
            timer ??= setTimeout(() => {
                timer = null;
                run();
            }, REFETCH_DEBOUNCE_MILLISECONDS);
        },
        cancel: () => clearTimeout(timer),
    };
};

/** Opens the socket and feeds its events to the store. Returns the function that closes it. */
export const startRealtime =
    () =>
    (dispatch, _getState, { services, sync }) => {
        const queryRefetch = createDebouncer(() => dispatch(remoteApi.internalActions.onFocus()));
        const communityRefetch = createDebouncer(() => dispatch(refetchCommunities()));

        // Whatever was emitted while there was no connection is lost, so it is fetched.
        const handleConnect = () => {
            sync.sendWrites();
            dispatch(requestSnapshot());
            queryRefetch.schedule();
        };

        const stopFunctions = [
            subscribeToEvent('connection:change', isConnected => isConnected && handleConnect()),
            subscribeToEvent('message:new', message => dispatch(receiveMessage(message))),
            subscribeToEvent('message:read', receipt => dispatch(receiveReceipt(receipt))),
            subscribeToEvent('community:stale', communityRefetch.schedule),
            subscribeToEvent('snapshot:stale', () => {
                dispatch(requestSnapshot());
                queryRefetch.schedule();
            }),
            openSocket(services.apiUrl),
            queryRefetch.cancel,
            communityRefetch.cancel,
        ];
        return () => stopFunctions.forEach(stop => stop());
    };
