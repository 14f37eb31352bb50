import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { typography, useThemedStyles } from '../src/theme';
import LiveText from './LiveText';

// Large styles scale less, so that a title still fits a small phone at font scale 2.
const MAX_FONT_SCALES = { timer: 1, heroNumeral: 1.2, display: 1.3, title: 1.5, numeral: 1.5 };

const IsNestedContext = createContext(false);

/** `variant` names a style in `typography`, and `color` a theme colour. Nested, it keeps its parent's line height. */
const AppText = ({ variant = 'body', color = 'onSurface', align, style, children, ...textProps }) => {
    const colorStyles = useThemedStyles(createColorStyles);
    const isNested = useContext(IsNestedContext);
    const TextComponent = textProps['aria-live'] || textProps.role === 'alert' ? LiveText : Text;
    return (
        <TextComponent
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
            style={[
                typography[variant],
                colorStyles[color],
                alignStyles[align],
                isNested && styles.nested,
                style,
            ]}
            {...textProps}
        >
            {Array.isArray(children) ? <IsNestedContext value>{children}</IsNestedContext> : children}
        </TextComponent>
    );
};

const createColorStyles = ({ colors }) =>
    StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));

const alignStyles = StyleSheet.create({
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
});

const styles = StyleSheet.create({
    // Android gives a line the height of its last span, so a small unit would clip the numeral before it.
    nested: { lineHeight: undefined },
});

export default AppText;
