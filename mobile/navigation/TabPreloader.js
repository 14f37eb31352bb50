import { useEffect, useState } from 'react';

/** Mounts the tabs with the option `isPreloaded`, one per idle period, so that their first open is quick. */
const TabPreloader = ({ state, descriptors, navigation, children }) => {
    const [preloadedCount, setPreloadedCount] = useState(0);
    const nextRoute = state.routes.filter(({ key }) => descriptors[key].options.isPreloaded)[preloadedCount];

    useEffect(() => {
        if (nextRoute) {
            const callbackId = requestIdleCallback(() => {
                navigation.preload(nextRoute.name, nextRoute.params);
                setPreloadedCount(count => count + 1);
            });
            return () => cancelIdleCallback(callbackId);
        }
    }, [navigation, nextRoute]);

    return children;
};

export default TabPreloader;
