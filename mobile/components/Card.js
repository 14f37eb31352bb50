import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../src/theme';
import Touchable from './Touchable';

/** `isFlush` removes the padding, for content that reaches the edges. */
const Card = ({ isFlush, onPress, style, ...viewProps }) => {
    const styles = useThemedStyles(createStyles);
    const cardStyle = [styles.card, !isFlush && styles.padded, style];
    return onPress ? (
        <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
    ) : (
        <View style={cardStyle} {...viewProps} />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: {
            overflow: 'hidden',
            borderRadius: radii.card,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        padded: { padding: spacing.lg, gap: spacing.md },
    });

export default Card;
