import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMilliseconds`. */
const useDebouncedValue = (value, delayMilliseconds) => {
    const [debouncedValue, setDebouncedValue] = useState(value);

    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
        return () => clearTimeout(timer);
    }, [value, delayMilliseconds]);

    return debouncedValue;
};

export default useDebouncedValue;
