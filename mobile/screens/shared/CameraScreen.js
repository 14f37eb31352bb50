import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ShutterButton from '../../components/picker/ShutterButton';
import Viewfinder from '../../components/picker/Viewfinder';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { settleCapture } from '../../src/services/captureRequest';
import { AppThemeContext, sizes, spacing, themes } from '../../src/theme';

const TIMER_SECONDS = 10;

const describeMode = (hasTimer, hasGuide) => {
    if (hasTimer) {
        return `${TIMER_SECONDS}-second timer is on`;
    }
    return hasGuide ? 'Line up with your last photo' : 'Use the timer to step back from your phone';
};

/** Takes an optional `guidePhoto` to line up with. */
const CameraScreen = ({ navigation, route }) => {
    const guidePhoto = route.params?.guidePhoto;
    const { bottom } = useSafeAreaInsets();
    const cameraRef = useRef(null);
    const [facing, setFacing] = useState('back');
    const [hasGuide, setHasGuide] = useState(Boolean(guidePhoto));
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
                <StackHeader
                    title="Camera"
                    backIcon="close"
                    backLabel="Close camera"
                    trailing={
                        guidePhoto && (
                            <IconButton
                                icon={hasGuide ? 'body' : 'body-outline'}
                                label={hasGuide ? 'Hide last photo' : 'Show last photo'}
                                color={hasGuide ? 'primary' : 'onSurface'}
                                onPress={() => setHasGuide(!hasGuide)}
                            />
                        )
                    }
                />
                <Viewfinder
                    cameraRef={cameraRef}
                    facing={facing}
                    guidePhoto={hasGuide && guidePhoto}
                    remainingSeconds={remainingSeconds}
                />
                <View style={[styles.controls, { paddingBottom: bottom + spacing.lg }]}>
                    <Notice message={status === 'failed' && 'We couldn’t take that photo. Try again.'} />
                    <AppText variant="small" color="onSurfaceVariant" align="center">
                        {describeMode(hasTimer, hasGuide)}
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
    controls: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.xxl },
});

export default CameraScreen;
