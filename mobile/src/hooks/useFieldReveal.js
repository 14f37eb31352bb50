import { createContext, useCallback, useRef } from 'react';
import { spacing } from '../theme';

/** Holds the `revealField` of the nearest scroll view, or null outside one. */
export const FieldRevealContext = createContext(null);

const measureInWindow = view =>
    new Promise(resolve => {
        view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
    });

/**
 * Returns `revealField(fieldView)`, which scrolls the least distance that shows the field.
 * Calls during a measurement are ignored, so the first of several invalid fields is revealed.
 */
const useFieldReveal = scrollRef => {
    const isMeasuringRef = useRef(false);

    return useCallback(
        async fieldView => {
            if (isMeasuringRef.current) {
                return;
            }
            isMeasuringRef.current = true;
            const scrollView = scrollRef.current;
            const field = await measureInWindow(fieldView);
            const viewport = await measureInWindow(scrollView.getNativeScrollRef());
            const content = await measureInWindow(scrollView.getInnerViewRef());
            isMeasuringRef.current = false;

            const offset = viewport.top - content.top;
            if (field.top < viewport.top) {
                scrollView.scrollTo({ y: offset - (viewport.top - field.top) - spacing.md });
            } else if (field.bottom > viewport.bottom) {
                scrollView.scrollTo({ y: offset + (field.bottom - viewport.bottom) + spacing.md });
            }
        },
        [scrollRef],
    );
};

export default useFieldReveal;
