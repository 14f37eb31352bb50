import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../src/services/context';
import { radii, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import PhotoImage, { PHOTO_ASPECT_RATIO } from '../progress/photos/PhotoImage';

/**
 * The camera's picture in the largest 3:4 frame that fits, which is the shape of the photo it takes.
 * A translucent `guidePhoto` and a countdown of `remainingSeconds` lie over it.
 */
const Viewfinder = ({ cameraRef, facing, guidePhoto, remainingSeconds }) => {
    const { CameraView } = useServices();
    const styles = useThemedStyles(createStyles);
    const [frameWidth, setFrameWidth] = useState('100%');

    const fitFrame = ({ nativeEvent: { layout } }) =>
        setFrameWidth(Math.min(layout.width, layout.height * PHOTO_ASPECT_RATIO));

    return (
        <View onLayout={fitFrame} style={styles.container}>
            <View style={[styles.frame, { width: frameWidth }]}>
                <CameraView ref={cameraRef} facing={facing} style={styles.camera} />
                {guidePhoto && (
                    <View style={[styles.guide, facing === 'front' && styles.mirrored]}>
                        <PhotoImage photo={guidePhoto} />
                    </View>
                )}
                {remainingSeconds > 0 && (
                    <View style={styles.countdown}>
                        <AppText variant="timer" aria-live="polite">
                            {remainingSeconds}
                        </AppText>
                    </View>
                )}
            </View>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
        frame: { aspectRatio: PHOTO_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.sheet },
        camera: { flex: 1 },
        guide: { ...StyleSheet.absoluteFill, opacity: 0.35, pointerEvents: 'none' },
        // The front camera's picture is mirrored, and its photos are not.
        mirrored: { transform: [{ scaleX: -1 }] },
        countdown: {
            ...StyleSheet.absoluteFill,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.heroShade,
        },
    });

export default Viewfinder;
