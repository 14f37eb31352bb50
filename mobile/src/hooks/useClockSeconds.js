import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services/context';

const TICK_MILLISECONDS = 200;

/** Returns `getSeconds(now)`, and renders the caller again whenever that whole number changes. */
const useClockSeconds = getSeconds => {
    const { clock } = useServices();
    const [, setLastSeconds] = useState(null);
    const handleTick = useEffectEvent(() => setLastSeconds(getSeconds(clock.now())));

    useEffect(() => {
        const intervalId = setInterval(() => handleTick(), TICK_MILLISECONDS);
        return () => clearInterval(intervalId);
    }, []);

    return getSeconds(clock.now());
};

export default useClockSeconds;
