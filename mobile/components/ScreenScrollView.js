import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import useFieldReveal, { FieldRevealContext } from '../src/hooks/useFieldReveal';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

/** The scrolling body of a screen, with the gutter and the gap between cards. `refresh` is from useRefresh. */
const ScreenScrollView = ({ ref, refresh, contentStyle, onLayout, ...scrollProps }) => {
    const scrollRef = useRef(null);
    const fieldReveal = useFieldReveal(scrollRef);
    const bodyProps = useScrollContentProps(contentStyle, refresh);

    useImperativeHandle(ref, () => scrollRef.current);
    useScrollToTop(scrollRef);

    // iOS leaves the focused input out of view when the keyboard shrinks the scroll view.
    const handleLayout = event => {
        fieldReveal.revealFocusedInput();
        onLayout?.(event);
    };

    return (
        <FieldRevealContext value={fieldReveal}>
            <ScrollView ref={scrollRef} onLayout={handleLayout} {...bodyProps} {...scrollProps} />
        </FieldRevealContext>
    );
};

export default ScreenScrollView;
