import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import Row from '../Row';

const SHORTCUTS = [
    { routeName: 'ClientSchedule', label: 'Schedule', icon: 'calendar-outline', tone: 'accent' },
    { routeName: 'ClientBests', label: 'Personal bests', icon: 'trophy-outline', tone: 'warning' },
    { routeName: 'ClientCheckIns', label: 'Check-ins', icon: 'clipboard-outline', tone: 'primary' },
];

/** The client's records that have a screen of their own. */
const ClientShortcuts = ({ onOpen }) => (
    <Row isWrapping style={styles.row}>
        {SHORTCUTS.map(({ routeName, label, icon, tone }) => (
            <Card
                key={routeName}
                isFlush
                aria-label={label}
                onPress={() => onOpen(routeName)}
                style={styles.shortcut}
            >
                <IconTile icon={icon} tone={tone} size={36} />
                <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.3}>
                    {label}
                </AppText>
            </Card>
        ))}
    </Row>
);

const styles = StyleSheet.create({
    row: { alignItems: 'stretch' },
    shortcut: {
        flex: 1,
        alignItems: 'center',
        gap: 6,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.xs,
    },
});

export default ClientShortcuts;
