import { useEffect, useEffectEvent, useReducer } from 'react';
import { useServices } from '../services/context';

const TICK_MILLISECONDS = 200;

/** Returns `getSeconds(now)`, and renders the caller again whenever that whole number changes. */
const useClockSeconds = getSeconds => {
    const { clock } = useServices();
    const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0);
    const seconds = getSeconds(clock.now());

    const handleTick = useEffectEvent(() => {
        if (getSeconds(clock.now()) !== seconds) {
            renderAgain();
        }
    });

    useEffect(() => {
        const intervalId = setInterval(() => handleTick(), TICK_MILLISECONDS);
        return () => clearInterval(intervalId);
    }, []);

    return seconds;
};

export default useClockSeconds;
