import { MAX_VIDEO_MEGABYTES } from '@matside/domain/media';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import FieldFrame from '../FieldFrame';
import IconTile from '../IconTile';
import LinearProgress from '../LinearProgress';
import LinkButton from '../LinkButton';
import VideoPlayer from '../media/VideoPlayer';
import Notice from '../Notice';
import Row from '../Row';
import Touchable from '../Touchable';

const UploadProgress = ({ upload, onCancel }) => {
    const label = upload.status === 'compressing' ? 'Preparing video' : 'Uploading video';
    return (
        <Card>
            <Row isSpread isWrapping>
                <AppText variant="bodyStrong">{`${label} · ${Math.round(upload.fraction * 100)}%`}</AppText>
                <LinkButton label="Cancel" aria-label="Cancel upload" onPress={onCancel} />
            </Row>
            <LinearProgress label={label} fraction={upload.fraction} />
        </Card>
    );
};

const VideoButtons = ({ label, icon, onPress, onRemove }) => (
    <Row>
        <Button label={label} icon={icon} variant="secondary" isCompact isFlexible onPress={onPress} />
        <Button
            label="Remove"
            aria-label="Remove video"
            icon="trash-outline"
            variant="neutral"
            isCompact
            isFlexible
            onPress={onRemove}
        />
    </Row>
);

const UploadFailure = ({ upload, onCancel }) => (
    <Card>
        <Notice message={upload.message} />
        <VideoButtons
            label={upload.canRetry ? 'Try again' : 'Replace'}
            icon={upload.canRetry ? 'refresh' : 'swap-horizontal'}
            onPress={upload.canRetry ? upload.retry : upload.chooseVideo}
            onRemove={onCancel}
        />
    </Card>
);

/** `upload` is from useVideoUpload, and `value` the media key. */
const VideoField = ({ label, hint, value, upload, isFollowAlong, onChange }) => {
    const styles = useThemedStyles(createStyles);

    const cancelUpload = () => {
        upload.cancel();
        // Clears the form's error about the unfinished upload.
        onChange(value);
    };

    const renderContent = () => {
        if (upload.status === 'failed') {
            return <UploadFailure upload={upload} onCancel={cancelUpload} />;
        }
        if (upload.status !== 'idle') {
            return <UploadProgress upload={upload} onCancel={cancelUpload} />;
        }
        if (value) {
            return (
                <View style={styles.preview}>
                    <VideoPlayer mediaKey={value} isFollowAlong={isFollowAlong} style={styles.player} />
                    <VideoButtons
                        label="Replace"
                        icon="swap-horizontal"
                        onPress={upload.chooseVideo}
                        onRemove={() => onChange(null)}
                    />
                </View>
            );
        }
        return (
            <Touchable aria-label="Add a video" onPress={upload.chooseVideo} style={styles.emptySlot}>
                <IconTile icon="videocam-outline" size={48} />
                <View style={styles.emptyText}>
                    <AppText variant="bodyStrong" color="primary">
                        Add a video
                    </AppText>
                    <AppText variant="small" color="onSurfaceMuted">
                        {`${hint}\nUp to ${MAX_VIDEO_MEGABYTES} MB.`}
                    </AppText>
                </View>
            </Touchable>
        );
    };

    return (
        <FieldFrame label={label} isOptional>
            {renderContent()}
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        preview: { gap: spacing.sm },
        player: { aspectRatio: 16 / 9, borderRadius: radii.card },
        emptySlot: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            padding: spacing.lg,
            borderWidth: 1,
            borderStyle: 'dashed',
            borderColor: colors.borderStrong,
            borderRadius: radii.card,
            backgroundColor: colors.surface,
        },
        emptyText: { flex: 1, gap: spacing.xxs },
    });

export default VideoField;
