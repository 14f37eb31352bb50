import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { typography, useAppTheme } from '../src/theme';
import LiveText from './LiveText';

// Large styles scale less, so that a title still fits a small phone at font scale 2.
const MAX_FONT_SCALES = { timer: 1, heroNumeral: 1.2, display: 1.3, title: 1.5, numeral: 1.5 };

// Android gives a line the height of its last span, so a small unit would clip the numeral before it.
const NESTED_STYLE = { lineHeight: undefined };

const IsNestedContext = createContext(false);

/** `variant` names a style in `typography`, and `color` a theme colour. Nested, it keeps its parent's line height. */
const AppText = ({ variant = 'body', color = 'onSurface', align, style, children, ...textProps }) => {
    const { colors } = useAppTheme();
    const isNested = useContext(IsNestedContext);
    const TextComponent = textProps['aria-live'] || textProps.role === 'alert' ? LiveText : Text;
    return (
        <TextComponent
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
            style={[
                typography[variant],
                { color: colors[color], textAlign: align },
                isNested && NESTED_STYLE,
                style,
            ]}
            {...textProps}
        >
            {Array.isArray(children) ? <IsNestedContext value>{children}</IsNestedContext> : children}
        </TextComponent>
    );
};

export default AppText;
