import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../src/store/environment';
import { radii, spacing, useThemedStyles } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

const OfflineBanner = ({ message = 'Keep logging, we’ll sync later.' }) => {
    const styles = useThemedStyles(createStyles);
    if (useSelector(selectIsOnline)) {
        return null;
    }
    return (
        <Row gap={spacing.md} style={styles.banner}>
            <AppIcon name="cloud-offline-outline" size={20} color="onBanner" />
            <AppText aria-live="polite" variant="small" color="onBanner" style={styles.message}>
                <AppText variant="smallStrong" color="onBanner">
                    You’re offline.
                </AppText>{' '}
                {message}
            </AppText>
        </Row>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        banner: {
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.md,
            borderRadius: radii.input,
            backgroundColor: colors.banner,
        },
        message: { flex: 1 },
    });

export default OfflineBanner;
