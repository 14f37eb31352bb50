import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { useServices } from '../../src/services/context';
import { setCuesMuted } from '../../src/store/player/actions';
import { selectActiveSetIndex, selectAreCuesMuted, selectBlock } from '../../src/store/player/selectors';
import { pauseTimer, skipBlock, skipPhase, startTimer } from '../../src/store/player/sessionChanges';
import { isRestTimer, isRunning } from '../../src/store/player/timer';
import { spacing } from '../../src/theme';
import IconButton from '../IconButton';
import Row from '../Row';

const SIDE_BUTTON = { size: 60, fill: 'surfaceMuted' };

const IntervalControls = ({ timer }) => {
    const dispatch = useDispatch();
    const changeSession = useSessionChange();
    const { cuePlayer } = useServices();
    const isMuted = useSelector(selectAreCuesMuted);
    const format = useSelector(state => selectBlock(state).format);
    const hasSetsLeft = useSelector(state => selectActiveSetIndex(state) !== -1);
    const isStarted = timer !== null && !isRestTimer(timer);
    const isPlaying = isStarted && isRunning(timer);
    const skipsPhase = format === 'timed' && isPlaying;
    const phaseSkipLabel = timer?.phases[0].kind === 'work' ? 'End set now' : 'Start set now';
    const playLabel = isStarted ? 'Resume timer' : 'Start timer';

    const handlePlay = () => {
        // A timed block gets its start cue after the lead-in.
        if (format === 'emom' && !isStarted) {
            cuePlayer.play('start', { isMuted });
        }
        changeSession(startTimer);
    };

    return (
        <Row gap={spacing.xxl} style={styles.controls}>
            <IconButton
                {...SIDE_BUTTON}
                icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
                label={isMuted ? 'Unmute' : 'Mute'}
                onPress={() => dispatch(setCuesMuted(!isMuted))}
            />
            <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                label={isPlaying ? 'Pause timer' : playLabel}
                size={84}
                iconSize={36}
                color="onPrimary"
                fill="primary"
                disabled={!hasSetsLeft}
                onPress={isPlaying ? () => changeSession(pauseTimer) : handlePlay}
            />
            <IconButton
                {...SIDE_BUTTON}
                icon={skipsPhase ? 'play-forward-outline' : 'play-skip-forward-outline'}
                label={skipsPhase ? phaseSkipLabel : 'Skip exercise'}
                onPress={() => changeSession(skipsPhase ? skipPhase : skipBlock)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    controls: { justifyContent: 'center' },
});

export default IntervalControls;
