import { createContext, useCallback, useContext, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import ScreenScrollView from '../ScreenScrollView';

const RevealContext = createContext(() => {});

/** Returns `reveal(viewRef)`, which keeps that view visible in the enclosing RevealingScrollView. */
export const useReveal = () => useContext(RevealContext);

/**
 * A screen body that scrolls to the last revealed view again when the keyboard or a footer shrinks it.
 * It returns to the top when `contentKey` changes. `renderHeader(isOffScreen)` renders the first view.
 */
const RevealingScrollView = ({ contentKey, renderHeader, children }) => {
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const revealedRef = useRef(null);
    const viewportRef = useRef({ offset: 0, height: 0 });
    const [headerHeight, setHeaderHeight] = useState(Infinity);
    const [isHeaderOffScreen, setIsHeaderOffScreen] = useState(false);

    const scrollToRevealedView = useCallback(() => {
        revealedRef.current?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const viewport = viewportRef.current;
            const minOffset = top + height + spacing.lg - viewport.height;
            if (viewport.height > 0 && viewport.offset < minOffset) {
                scrollViewRef.current?.scrollTo({ y: minOffset });
            }
        });
    }, []);

    useLayoutEffect(() => {
        viewportRef.current.offset = 0;
        scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }, [contentKey]);

    const reveal = useCallback(
        viewRef => {
            revealedRef.current = viewRef;
            scrollToRevealedView();
        },
        [scrollToRevealedView],
    );

    const handleLayout = ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToRevealedView();
    };

    const handleScroll = ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
        setIsHeaderOffScreen(nativeEvent.contentOffset.y >= headerHeight);
    };

    return (
        <ScreenScrollView
            ref={scrollViewRef}
            contentStyle={styles.filling}
            scrollEventThrottle={50}
            onLayout={handleLayout}
            onScroll={handleScroll}
        >
            <View ref={contentRef} collapsable={false} style={[styles.filling, styles.content]}>
                <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                    {renderHeader(isHeaderOffScreen)}
                </View>
                <RevealContext value={reveal}>{children}</RevealContext>
            </View>
        </ScreenScrollView>
    );
};

const styles = StyleSheet.create({
    filling: { flexGrow: 1 },
    content: { gap: spacing.md },
});

export default RevealingScrollView;
