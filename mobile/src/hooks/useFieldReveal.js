import { createContext, useState } from 'react';
import { spacing } from '../theme';

/** Holds the result of useFieldReveal for the nearest scroll view, or null outside one. */
export const FieldRevealContext = createContext(null);

const measureInWindow = view =>
    new Promise(resolve => {
        view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
    });

const scrollIntoView = async (scrollView, fieldView) => {
    const field = await measureInWindow(fieldView);
    const viewport = await measureInWindow(scrollView.getNativeScrollRef());
    const content = await measureInWindow(scrollView.getInnerViewRef());
    const offset = viewport.top - content.top;
    if (field.top < viewport.top) {
        scrollView.scrollTo({ y: offset - (viewport.top - field.top) - spacing.md });
    } else if (field.bottom > viewport.bottom) {
        scrollView.scrollTo({ y: offset + (field.bottom - viewport.bottom) + spacing.md });
    }
};

const createFieldReveal = scrollRef => {
    let isMeasuring = false;
    let lastFocusedInput = null;

    // Calls during a measurement are ignored, so the first of several invalid fields is revealed.
    const revealField = async fieldView => {
        if (!isMeasuring) {
            isMeasuring = true;
            await scrollIntoView(scrollRef.current, fieldView);
            isMeasuring = false;
        }
    };

    return {
        revealField,
        setFocusedInput: input => {
            lastFocusedInput = input;
        },
        revealFocusedInput: () => lastFocusedInput?.isFocused() && revealField(lastFocusedInput),
    };
};

/** Returns `{ revealField, setFocusedInput, revealFocusedInput }`, which scroll `scrollRef` the least distance. */
const useFieldReveal = scrollRef => useState(() => createFieldReveal(scrollRef))[0];

export default useFieldReveal;
