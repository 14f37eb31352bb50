import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Video from 'react-native-video';
import useVideoSource from '../../src/hooks/useVideoSource';
import { spacing, themes } from '../../src/theme';
import IconButton from '../IconButton';
import Row from '../Row';
import VideoUnavailable from './VideoUnavailable';

const OVERLAY_BUTTON_PROPS = { color: 'onHero', iconSize: 20 };

/**
 * Plays a downloaded or streamed video, and renders `renderFallback(retry)` when it can do neither.
 * A demonstration loops without sound. With `isFollowAlong` it waits for Play, has sound and can seek.
 */
const VideoPlayer = ({ mediaKey, isFollowAlong = false, isOffScreen = false, renderFallback, style }) => {
    const { uri, isUnavailable, reportFailure, retry } = useVideoSource(mediaKey);
    const isFocused = useIsFocused();
    const prefersReducedMotion = useReducedMotion();
    const [isPaused, setIsPaused] = useState(isFollowAlong || prefersReducedMotion);
    const [isMuted, setIsMuted] = useState(!isFollowAlong);
    const [loadedUri, setLoadedUri] = useState(null);

    useEffect(() => {
        if (isFollowAlong && !isFocused) {
            setIsPaused(true);
        }
    }, [isFollowAlong, isFocused]);

    if (isUnavailable) {
        return renderFallback?.(retry) ?? <VideoUnavailable onRetry={retry} style={style} />;
    }

    // The system's controls start a follow-along video, and leaving the screen must then pause it.
    const handlePlaybackChange = ({ isPlaying }) => {
        if (isFollowAlong && isPlaying) {
            setIsPaused(false);
        }
    };

    return (
        <View role="group" aria-label="Video" style={[styles.frame, style]}>
            {uri && (
                <Video
                    testID="video"
                    source={{ uri }}
                    paused={isPaused || isOffScreen || !isFocused}
                    muted={isMuted}
                    repeat={!isFollowAlong}
                    controls={isFollowAlong}
                    resizeMode="contain"
                    // These keep the user's music and the timer's cues audible.
                    disableFocus
                    disableAudioSessionManagement
                    onLoad={() => setLoadedUri(uri)}
                    onError={reportFailure}
                    onPlaybackStateChanged={handlePlaybackChange}
                    style={styles.video}
                />
            )}
            {(!uri || loadedUri !== uri) && (
                <View accessible aria-label="Loading video">
                    <ActivityIndicator color={themes.dark.colors.onSurface} />
                </View>
            )}
            {!isFollowAlong && (
                <Row style={styles.controls}>
                    <IconButton
                        {...OVERLAY_BUTTON_PROPS}
                        icon={isMuted ? 'volume-mute' : 'volume-high'}
                        label={isMuted ? 'Turn video sound on' : 'Turn video sound off'}
                        onPress={() => setIsMuted(!isMuted)}
                        style={styles.control}
                    />
                    <IconButton
                        {...OVERLAY_BUTTON_PROPS}
                        icon={isPaused ? 'play' : 'pause'}
                        label={isPaused ? 'Play video' : 'Pause video'}
                        onPress={() => setIsPaused(!isPaused)}
                        style={styles.control}
                    />
                </Row>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: themes.dark.colors.surface,
    },
    video: { position: 'absolute', width: '100%', height: '100%' },
    controls: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
    control: { backgroundColor: 'rgba(14, 13, 19, 0.6)' },
});

export default VideoPlayer;
