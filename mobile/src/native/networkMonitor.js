import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe would call a third party; a failed request tells the app the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
    /** Calls `listener(isOnline)` now and on every change. Returns the function that unsubscribes. */
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
