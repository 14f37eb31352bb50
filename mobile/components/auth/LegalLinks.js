import { StyleSheet } from 'react-native';
import useOpenUrl from '../../src/hooks/useOpenUrl';
import { useServices } from '../../src/services/context';
import { sizes, spacing } from '../../src/theme';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

/** The terms and the privacy policy, as far as the build has their addresses. */
const LegalLinks = () => {
    const openUrl = useOpenUrl();
    const { termsUrl, privacyUrl } = useServices();
    const links = [
        { label: 'Terms of use', url: termsUrl },
        { label: 'Privacy policy', url: privacyUrl },
    ].filter(link => link.url);

    return links.length === 0 ? null : (
        <Row isWrapping gap={0} style={styles.links}>
            {links.map(({ label, url }) => (
                <Touchable key={label} role="link" onPress={() => openUrl(url)} style={styles.link}>
                    <AppText variant="small" color="onSurfaceMuted" style={styles.label}>
                        {label}
                    </AppText>
                </Touchable>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    links: { justifyContent: 'center', marginTop: -spacing.xs, marginBottom: -spacing.lg },
    link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
    label: { textDecorationLine: 'underline' },
});

export default LegalLinks;
