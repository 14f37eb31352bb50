import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

const extractText = children =>
    Children.toArray(children)
        .map(child => (child.props ? extractText(child.props.children) : child))
        .join('');

/**
 * A Text that screen readers announce when it changes, and with `role="alert"` also when it mounts.
 * React Native's Text ignores `aria-live` on both platforms.
 */
const LiveText = props => {
    const text = props['aria-label'] ?? extractText(props.children);
    const announcedTextRef = useRef(props.role === 'alert' ? null : text);

    useEffect(() => {
        if (text !== announcedTextRef.current) {
            announcedTextRef.current = text;
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);

    return <Text {...props} />;
};

export default LiveText;
