import { StyleSheet } from 'react-native';
import { spacing, useThemedStyles } from '../../src/theme';
import IconButton from '../IconButton';

/** Floats over a thread that is scrolled back. `count` is the number of messages that arrived meanwhile. */
const LatestMessageButton = ({ count, onPress }) => (
    <IconButton
        icon="chevron-down"
        label="Go to the latest message"
        color="primary"
        fill="surface"
        count={count}
        onPress={onPress}
        style={useThemedStyles(createStyles).button}
    />
);

const createStyles = ({ colors }) =>
    StyleSheet.create({
        button: {
            position: 'absolute',
            right: spacing.md,
            bottom: spacing.md,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.borderStrong,
            boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)',
        },
    });

export default LatestMessageButton;
