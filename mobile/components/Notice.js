import { StyleSheet } from 'react-native';
import useIsLargeText from '../src/hooks/useIsLargeText';
import { radii, spacing, TONES, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import LinkButton from './LinkButton';
import Row from './Row';

/** A message in the flow of a screen, by default an error. Renders nothing without a `message`. */
const Notice = ({ message, tone = 'danger', icon = 'alert-circle-outline', action }) => {
    const { colors } = useAppTheme();
    const isLargeText = useIsLargeText();
    const { color, fill } = TONES[tone];
    if (!message) {
        return null;
    }
    return (
        <Row
            isWrapping={isLargeText}
            gap={spacing.md}
            style={[styles.notice, { backgroundColor: colors[fill] }]}
        >
            <AppIcon name={icon} size={20} color={color} />
            <AppText
                role={tone === 'danger' ? 'alert' : undefined}
                aria-live="polite"
                variant="small"
                color={color}
                style={[styles.message, isLargeText && styles.fullRowMessage]}
            >
                {message}
            </AppText>
            {action && <LinkButton color={color} {...action} />}
        </Row>
    );
};

const styles = StyleSheet.create({
    notice: { justifyContent: 'flex-end', padding: spacing.md, borderRadius: radii.input },
    message: { flex: 1 },
    // Leaves room for the icon only, so the action wraps to a line of its own.
    fullRowMessage: { minWidth: '80%' },
});

export default Notice;
