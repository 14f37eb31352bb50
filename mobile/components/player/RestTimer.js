import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useClockSeconds from '../../src/hooks/useClockSeconds';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import useSessionChange from '../../src/hooks/useSessionChange';
import { extendRest, skipPhase } from '../../src/store/player/sessionChanges';
import { getPhaseMillisecondsLeft } from '../../src/store/player/timer';
import { AppThemeContext, spacing, themes } from '../../src/theme';
import { formatDuration } from '../../src/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import LinearProgress from '../LinearProgress';
import Row from '../Row';

const EXTENSION_SECONDS = 15;

// Memoized, since the timer renders every second and with every logged set.
const RestButtons = memo(() => {
    const changeSession = useSessionChange();
    return (
        <>
            <Button
                label={`+${EXTENSION_SECONDS} s`}
                variant="neutral"
                isCompact
                style={styles.button}
                onPress={() => changeSession(extendRest, { seconds: EXTENSION_SECONDS })}
            />
            <Button
                label="Skip rest"
                isCompact
                style={styles.button}
                onPress={() => changeSession(skipPhase)}
            />
        </>
    );
});

const RestTimer = ({ timer }) => {
    const [{ setIndex, seconds }] = timer.phases;
    const isNarrow = useIsNarrow();
    const secondsLeft = useClockSeconds(now => Math.ceil(getPhaseMillisecondsLeft(timer, now) / 1000));
    return (
        <AppThemeContext value={themes.dark}>
            <Card style={styles.card}>
                <Row gap={6}>
                    <View style={styles.time}>
                        <AppText
                            variant="overline"
                            color="onSurfaceVariant"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                        >
                            {isNarrow ? 'Rest' : `Rest before set ${setIndex + 1}`}
                        </AppText>
                        <AppText role="timer" variant="display" style={styles.digits}>
                            {formatDuration(secondsLeft)}
                        </AppText>
                    </View>
                    <RestButtons />
                </Row>
                <LinearProgress fraction={secondsLeft / seconds} height={6} />
            </Card>
        </AppThemeContext>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.md },
    time: { flex: 1, minWidth: 88 },
    digits: { fontVariant: ['tabular-nums'] },
    button: { flexShrink: 1, paddingHorizontal: spacing.md },
});

export default RestTimer;
