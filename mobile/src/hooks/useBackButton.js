import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's back button calls `onPress` in place of navigating. */
const useBackButton = onPress => {
    const handleBackPress = useEffectEvent(() => {
        onPress();
        return true;
    });

    useEffect(() => {
        if (Platform.OS === 'android') {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
            return () => subscription.remove();
        }
    }, []);
};

export default useBackButton;
