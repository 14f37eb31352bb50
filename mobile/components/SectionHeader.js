import { StyleSheet } from 'react-native';
import { spacing } from '../src/theme';
import AppText from './AppText';
import LinkButton from './LinkButton';
import Row from './Row';

/** `detail` follows the title; `aside` or `action` (`{ label, onPress }`) sits at the end. */
const SectionHeader = ({ title, detail, aside, action }) => (
    <Row isSpread gap={spacing.md} style={styles.header}>
        <Row isWrapping style={[styles.titles, styles.closeLines]}>
            <AppText role="heading" variant="heading" style={styles.titles}>
                {title}
            </AppText>
            {Boolean(detail) && (
                <AppText variant="small" color="onSurfaceMuted">
                    {detail}
                </AppText>
            )}
        </Row>
        {Boolean(aside) && (
            <AppText variant="small" color="onSurfaceMuted" align="right" style={styles.titles}>
                {aside}
            </AppText>
        )}
        {action && <LinkButton {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    header: { marginTop: spacing.xs },
    titles: { flexShrink: 1 },
    closeLines: { rowGap: 0 },
});

export default SectionHeader;
