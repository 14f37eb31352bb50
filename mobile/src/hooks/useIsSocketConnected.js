import { useSyncExternalStore } from 'react';
import { isSocketConnected, subscribeToEvent } from '../api/socket';

const subscribe = onChange => subscribeToEvent('connection:change', onChange);

const useIsSocketConnected = () => useSyncExternalStore(subscribe, isSocketConnected);

export default useIsSocketConnected;
