import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import BadgeIcon from './BadgeIcon';

/** `label` is read by screen readers in place of the artwork and the text. */
export const BadgeTile = ({ kind, title, detail, label, isLocked, onPress, children }) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container accessible aria-label={label} onPress={onPress} style={styles.tile}>
            <BadgeIcon kind={kind} isLocked={isLocked} />
            <AppText
                variant="smallStrong"
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.title}
            >
                {title}
            </AppText>
            <AppText variant="micro" color="onSurfaceMuted" align="center" maxFontSizeMultiplier={1.4}>
                {detail}
            </AppText>
            {children}
        </Container>
    );
};

/** Three BadgeTiles to a row. */
const BadgeGrid = ({ children }) => (
    <Card isFlush style={styles.grid}>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
    },
    title: { flexGrow: 1 },
    tile: {
        width: '33.33%',
        alignItems: 'center',
        gap: spacing.xxs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
    },
});

export default BadgeGrid;
