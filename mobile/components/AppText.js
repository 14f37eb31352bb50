import { Text } from 'react-native';
import { typography, useAppTheme } from '../src/theme';
import LiveText from './LiveText';

// Large styles scale less, so that a title still fits a small phone at font scale 2.
const MAX_FONT_SCALES = { timer: 1, heroNumeral: 1.2, display: 1.3, title: 1.5, numeral: 1.5 };

/** `variant` names a style in `typography`, and `color` a theme colour. */
const AppText = ({ variant = 'body', color = 'onSurface', align, style, ...textProps }) => {
    const { colors } = useAppTheme();
    const TextComponent = textProps['aria-live'] || textProps.role === 'alert' ? LiveText : Text;
    return (
        <TextComponent
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
            style={[typography[variant], { color: colors[color], textAlign: align }, style]}
            {...textProps}
        />
    );
};

export default AppText;
