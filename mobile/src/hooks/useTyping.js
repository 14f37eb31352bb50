import { useEffect, useRef, useState } from 'react';
import { joinThread, sendTyping } from '../api/chat';
import { subscribeToEvent } from '../api/socket';
import useIsSocketConnected from './useIsSocketConnected';

const REPORT_INTERVAL_MILLISECONDS = 2500;
const INDICATOR_TIMEOUT_MILLISECONDS = 5000;

/** Returns whether the other member of a thread is typing. The indicator ends by itself. */
export const useIsPartnerTyping = threadId => {
    const isConnected = useIsSocketConnected();
    const [isTyping, setIsTyping] = useState(false);

    useEffect(() => {
        if (!isConnected) {
            return undefined;
        }
        let timer;
        joinThread(threadId);
        const unsubscribe = subscribeToEvent('typing', event => {
            if (event.threadId === threadId) {
                setIsTyping(event.isTyping);
                clearTimeout(timer);
                timer = setTimeout(() => setIsTyping(false), INDICATOR_TIMEOUT_MILLISECONDS);
            }
        });
        return () => {
            unsubscribe();
            clearTimeout(timer);
            setIsTyping(false);
        };
    }, [threadId, isConnected]);

    return isTyping;
};

/** Returns `reportTyping(isTyping)`, which may be called on every keystroke. */
export const useTypingReporter = threadId => {
    const lastReportTimeRef = useRef(0);

    return isTyping => {
        const now = Date.now();
        if (!isTyping || now - lastReportTimeRef.current >= REPORT_INTERVAL_MILLISECONDS) {
            lastReportTimeRef.current = isTyping ? now : 0;
            sendTyping(threadId, isTyping);
        }
    };
};
