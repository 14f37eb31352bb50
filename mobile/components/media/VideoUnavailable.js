import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../src/store/environment';
import { spacing, useThemedStyles } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import LinkButton from '../LinkButton';

const VideoUnavailable = ({ onRetry, style }) => {
    const styles = useThemedStyles(createStyles);
    const isOnline = useSelector(selectIsOnline);
    return (
        <View style={[styles.frame, style]}>
            <AppIcon name="videocam-off-outline" color="onSurfaceMuted" />
            <AppText variant="small" color="onSurfaceVariant" align="center">
                {isOnline ? 'We couldn’t play this video.' : 'This video plays when you’re back online.'}
            </AppText>
            {isOnline && <LinkButton label="Try again" onPress={onRetry} />}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        frame: {
            alignItems: 'center',
            justifyContent: 'center',
            gap: spacing.sm,
            padding: spacing.lg,
            backgroundColor: colors.surfaceMuted,
        },
    });

export default VideoUnavailable;
