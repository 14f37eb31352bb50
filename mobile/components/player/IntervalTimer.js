import { sumBy } from '@matside/domain/numbers';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import useClockSeconds from '../../src/hooks/useClockSeconds';
import { selectNextExerciseName, selectWorkoutSession } from '../../src/store/player/selectors';
import { getPhaseMillisecondsLeft, isRestTimer, listIntervalPhases } from '../../src/store/player/timer';
import { spacing, typography } from '../../src/theme';
import { capitalizeFirst, formatDuration } from '../../src/utils/format';
import { getSetNoun } from '../../src/utils/playerFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import LinearProgress from '../LinearProgress';
import Row from '../Row';
import RoundStrip from './RoundStrip';

const PHASE_LABELS = { prepare: 'Get ready', switchSides: 'Switch sides', rest: 'Rest' };
const SIDE_LABELS = { first: 'left', second: 'right' };
const DIGIT_WIDTH_RATIO = 0.56;

/** Before the start, the clock shows the first set as if it were paused. Null when no set is left. */
const getShownTimer = session => {
    if (session.timer) {
        return session.timer;
    }
    const phases = listIntervalPhases(session).filter(phase => phase.kind !== 'prepare');
    if (phases.length === 0) {
        return null;
    }
    const totalSeconds = sumBy(phases, phase => phase.seconds);
    return { phases, totalSeconds, endsAt: null, pausedMilliseconds: phases[0].seconds * 1000 };
};

/** Returns the title above the clock as its emphasized and its muted part. */
const getTitleParts = (block, phase) => {
    if (!phase) {
        return [block.isSkipped ? 'Skipped' : 'All done', ''];
    }
    if (phase.kind !== 'work') {
        return [PHASE_LABELS[phase.kind], ''];
    }
    const side = phase.side ? ` · ${SIDE_LABELS[phase.side]}` : '';
    return [
        `${capitalizeFirst(getSetNoun(block.format))} ${phase.setIndex + 1}`,
        ` of ${block.sets.length}${side}`,
    ];
};

const Digits = ({ text }) => {
    const { width, height } = useWindowDimensions();
    const widthLimit = (width - 2 * spacing.lg) / (text.length * DIGIT_WIDTH_RATIO);
    const fontSize = Math.floor(Math.min(typography.timer.fontSize, widthLimit, (height - 320) * 0.3));
    return (
        <AppText role="timer" variant="timer" align="center" style={{ fontSize, lineHeight: fontSize + 4 }}>
            {text}
        </AppText>
    );
};

/** The clock of an EMOM or timed block. */
const IntervalTimer = () => {
    const session = useSelector(selectWorkoutSession);
    const nextName = useSelector(selectNextExerciseName);
    const block = session.blocks[session.blockIndex];
    const timer = getShownTimer(session);
    const [phase, ...laterPhases] = timer?.phases ?? [];
    const secondsLeft = useClockSeconds(now =>
        timer ? Math.ceil(getPhaseMillisecondsLeft(timer, now) / 1000) : 0,
    );
    const [title, mutedTitle] = getTitleParts(block, phase);
    const hasTotal = timer !== null && !isRestTimer(timer);

    return (
        <View style={styles.timer}>
            <View style={styles.clock}>
                <AppText aria-live="polite" variant="display" align="center">
                    {title}
                    <AppText variant="display" color="onSurfaceMuted">
                        {mutedTitle}
                    </AppText>
                </AppText>
                {phase ? (
                    <Digits text={formatDuration(secondsLeft)} />
                ) : (
                    <AppIcon
                        name={block.isSkipped ? 'play-skip-forward-circle' : 'checkmark-circle'}
                        size={96}
                        color="success"
                        style={styles.endIcon}
                    />
                )}
            </View>
            <LinearProgress
                fraction={phase ? secondsLeft / phase.seconds : 1}
                tone={phase?.kind === 'work' ? 'accent' : 'success'}
                height={16}
            />
            <RoundStrip sets={block.sets} currentIndex={phase?.setIndex ?? block.sets.length - 1} />
            <Row isSpread isWrapping>
                <AppText color="onSurfaceVariant">
                    {hasTotal && (
                        <>
                            <AppText variant="bodyStrong">
                                {formatDuration(secondsLeft + sumBy(laterPhases, ({ seconds }) => seconds))}
                            </AppText>
                            {` left of ${formatDuration(timer.totalSeconds)}`}
                        </>
                    )}
                </AppText>
                {Boolean(nextName) && <AppText color="onSurfaceVariant">{`Next: ${nextName}`}</AppText>}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    timer: { flexGrow: 1, gap: spacing.md },
    endIcon: { alignSelf: 'center' },
    clock: { flexGrow: 1, justifyContent: 'center' },
});

export default IntervalTimer;
