import { Image, StyleSheet, View } from 'react-native';
import useMediaLinks from '../../src/hooks/useMediaLinks';
import { useThemedStyles } from '../../src/theme';
import AppIcon from '../AppIcon';

/** An uploaded image that fills the box of `style`. `label` is read by screen readers. */
const RemoteImage = ({ mediaKey, isThumbnail, label, resizeMode = 'cover', style }) => {
    const styles = useThemedStyles(createStyles);
    const { links, hasFailed, reportFailure } = useMediaLinks(mediaKey);
    return (
        <View
            accessible
            role="img"
            aria-label={hasFailed ? `${label}, couldn’t be loaded` : label}
            style={[styles.frame, style]}
        >
            {links && (
                <Image
                    aria-hidden
                    source={{ uri: isThumbnail ? links.thumbnailUrl : links.url }}
                    resizeMode={resizeMode}
                    onError={reportFailure}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {hasFailed && <AppIcon name="cloud-offline-outline" color="onSurfaceMuted" />}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        frame: {
            alignItems: 'center',
            justifyContent: 'center',
            overflow: 'hidden',
            backgroundColor: colors.surfaceMuted,
        },
    });

export default RemoteImage;
