import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribeWhenIdle } from '../utils/idleCall';

/** Like useIsFocused, but a change renders after the frame that switches screens. It is for starting queries. */
const useIdleFocus = () => {
    const navigation = useNavigation();
    const subscribe = useCallback(
        onChange =>
            subscribeWhenIdle(
                ['focus', 'blur'].map(type => listener => navigation.addListener(type, listener)),
                onChange,
            ),
        [navigation],
    );
    return useSyncExternalStore(subscribe, navigation.isFocused);
};

export default useIdleFocus;
