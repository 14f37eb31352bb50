import { clamp } from '@matside/domain/numbers';
import { useEffect, useMemo } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

// Each edge zone covers this share of the window, which includes the header or the footer.
const EDGE_FRACTION = 0.22;
const STEP_POINTS = 8;

const createAutoScroll = (pointerY, scrolledDistance) => {
    const scroller = { view: null, offset: 0, height: 0, contentHeight: 0, revealsEnd: false };
    let frameId;

    const getStep = pointerDistance => {
        const windowHeight = Dimensions.get('window').height;
        if (pointerDistance < 0 && pointerY.get() < windowHeight * EDGE_FRACTION) {
            return -STEP_POINTS;
        }
        return pointerDistance > 0 && pointerY.get() > windowHeight * (1 - EDGE_FRACTION) ? STEP_POINTS : 0;
    };

    // `offset` is passed on, because scroll events and shared values lag behind this loop.
    const scrollFrame = (pointerDistance, startOffset, offset) => {
        const maxOffset = Math.max(0, scroller.contentHeight - scroller.height);
        const newOffset = clamp(offset + getStep(pointerDistance.get()), 0, maxOffset);
        if (newOffset !== offset) {
            scrolledDistance.set(newOffset - startOffset);
            scroller.view.scrollTo({ y: newOffset, animated: false });
        }
        frameId = requestAnimationFrame(() => scrollFrame(pointerDistance, startOffset, newOffset));
    };

    return {
        pointerY,
        scrolledDistance,
        start: pointerDistance => {
            scrolledDistance.set(0);
            scrollFrame(pointerDistance, scroller.offset, scroller.offset);
        },
        stop: () => cancelAnimationFrame(frameId),
        /** Scrolls to the end when the content next changes in size, as when a row is appended. */
        revealEnd: () => {
            scroller.revealsEnd = true;
        },
        scrollProps: {
            ref: view => {
                scroller.view = view;
            },
            scrollEventThrottle: 16,
            onScroll: ({ nativeEvent }) => {
                scroller.offset = nativeEvent.contentOffset.y;
            },
            onLayout: ({ nativeEvent }) => {
                scroller.height = nativeEvent.layout.height;
            },
            onContentSizeChange: (_width, height) => {
                scroller.contentHeight = height;
                if (scroller.revealsEnd) {
                    scroller.revealsEnd = false;
                    scroller.view.scrollToEnd();
                }
            },
        },
    };
};

/** Scrolls the view that takes `scrollProps` while a drag rests near the top or the bottom of the window. */
const useAutoScroll = () => {
    const pointerY = useSharedValue(0);
    const scrolledDistance = useSharedValue(0);
    const autoScroll = useMemo(
        () => createAutoScroll(pointerY, scrolledDistance),
        [pointerY, scrolledDistance],
    );
    useEffect(() => autoScroll.stop, [autoScroll]);
    return autoScroll;
};

export default useAutoScroll;
