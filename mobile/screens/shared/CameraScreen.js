import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ShutterButton from '../../components/picker/ShutterButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { settleCapture } from '../../src/services/captureRequest';
import { useServices } from '../../src/services/context';
import { AppThemeContext, radii, sizes, spacing, themes } from '../../src/theme';

const TIMER_SECONDS = 10;

const CameraScreen = ({ navigation }) => {
    const { CameraView } = useServices();
    const { bottom } = useSafeAreaInsets();
    const cameraRef = useRef(null);
    const [facing, setFacing] = useState('back');
    const [hasTimer, setHasTimer] = useState(false);
    const [remainingSeconds, setRemainingSeconds] = useState(0);
    const [status, setStatus] = useState('ready');
    const isCountingDown = remainingSeconds > 0;

    const capturePhoto = async () => {
        setStatus('capturing');
        try {
            const uri = await cameraRef.current.capture();
            settleCapture(uri);
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        } catch {
            setStatus('failed');
        }
    };

    const handleTick = useEffectEvent(() => {
        setRemainingSeconds(remainingSeconds - 1);
        if (remainingSeconds === 1) {
            capturePhoto();
        }
    });

    useEffect(() => {
        if (isCountingDown) {
            const timer = setInterval(() => handleTick(), 1000);
            return () => clearInterval(timer);
        }
    }, [isCountingDown]);

    useEffect(() => () => settleCapture(null), []);

    const handleShutter = () =>
        hasTimer ? setRemainingSeconds(isCountingDown ? 0 : TIMER_SECONDS) : capturePhoto();

    return (
        <AppThemeContext value={themes.dark}>
            <Screen hasHeroTop>
                <StackHeader title="Camera" backIcon="close" backLabel="Close camera" />
                <View style={styles.viewfinder}>
                    <CameraView ref={cameraRef} facing={facing} style={styles.camera} />
                    {isCountingDown && (
                        <View style={styles.countdown}>
                            <AppText variant="timer" aria-live="polite">
                                {remainingSeconds}
                            </AppText>
                        </View>
                    )}
                </View>
                <View style={[styles.controls, { paddingBottom: bottom + spacing.lg }]}>
                    <Notice message={status === 'failed' && 'We couldn’t take that photo. Try again.'} />
                    <AppText variant="small" color="onSurfaceVariant" align="center">
                        {hasTimer
                            ? `${TIMER_SECONDS}-second timer is on`
                            : 'Use the timer to step back from your phone'}
                    </AppText>
                    <Row isSpread>
                        <IconButton
                            icon="timer-outline"
                            label={hasTimer ? 'Turn timer off' : 'Turn timer on'}
                            size={sizes.control}
                            color={hasTimer ? 'onPrimary' : 'onSurface'}
                            fill={hasTimer ? 'primary' : 'surfaceMuted'}
                            disabled={isCountingDown}
                            onPress={() => setHasTimer(!hasTimer)}
                        />
                        <ShutterButton
                            isCountingDown={isCountingDown}
                            disabled={status === 'capturing'}
                            onPress={handleShutter}
                        />
                        <IconButton
                            icon="camera-reverse-outline"
                            label="Switch camera"
                            size={sizes.control}
                            fill="surfaceMuted"
                            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
                        />
                    </Row>
                </View>
            </Screen>
        </AppThemeContext>
    );
};

const styles = StyleSheet.create({
    viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
    camera: { flex: 1 },
    countdown: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: themes.dark.colors.heroShade,
    },
    controls: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.xxl },
});

export default CameraScreen;
