import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import useFieldReveal, { FieldRevealContext } from '../src/hooks/useFieldReveal';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

/** The scrolling body of a screen, with the gutter and the gap between cards. `refresh` is from useRefresh. */
const ScreenScrollView = ({ ref, refresh, contentStyle, ...scrollProps }) => {
    const scrollRef = useRef(null);
    const revealField = useFieldReveal(scrollRef);
    const bodyProps = useScrollContentProps(contentStyle, refresh);

    useImperativeHandle(ref, () => scrollRef.current);

    return (
        <FieldRevealContext value={revealField}>
            <ScrollView ref={scrollRef} {...bodyProps} {...scrollProps} />
        </FieldRevealContext>
    );
};

export default ScreenScrollView;
