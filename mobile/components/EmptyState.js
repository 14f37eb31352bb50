import { StyleSheet } from 'react-native';
import { spacing } from '../src/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** Says why there is nothing to show and, with `action` (Button props), what to do next. */
const EmptyState = ({ icon, tone, title, message, action }) => (
    <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={56} />
        <AppText role="heading" variant="numeral" align="center" style={styles.title}>
            {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
            {message}
        </AppText>
        {action && <Button isCompact style={styles.title} {...action} />}
    </Card>
);

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: 6, paddingVertical: 28, paddingHorizontal: spacing.xxl },
    title: { marginTop: spacing.sm },
});

export default EmptyState;
