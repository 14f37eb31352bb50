import { StyleSheet } from 'react-native';
import { radii, sizes, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

/** `label` is read by screen readers. `color` and `fill` name theme colours. */
const IconButton = ({
    icon,
    label,
    color,
    fill,
    size = sizes.touchTarget,
    iconSize,
    count = 0,
    style,
    ...touchableProps
}) => {
    const { colors } = useAppTheme();
    return (
        <Touchable
            aria-label={count > 0 ? `${label}, ${count} unread` : label}
            style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }, style]}
            {...touchableProps}
        >
            <AppIcon name={icon} color={color} size={iconSize} />
            <CountBadge count={count} style={styles.count} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    count: { position: 'absolute', top: 2, right: 0 },
});

export default IconButton;
