import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows when it is pressed or disabled. */
const Touchable = ({ role = 'button', disabled, style, ...pressableProps }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});

export default Touchable;
