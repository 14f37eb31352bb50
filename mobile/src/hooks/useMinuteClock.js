import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getCurrentTime } from '../store/time';

/** Returns the current epoch milliseconds, updated once a minute, for text such as "9 min ago". */
const useMinuteClock = () => {
    const dispatch = useDispatch();
    const [now, setNow] = useState(() => dispatch(getCurrentTime()));

    useEffect(() => {
        const timer = setInterval(() => setNow(dispatch(getCurrentTime())), MILLISECONDS_PER_MINUTE);
        return () => clearInterval(timer);
    }, [dispatch]);

    return now;
};

export default useMinuteClock;
