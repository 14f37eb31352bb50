import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useServices } from '../services/context';
import { selectAreCuesMuted, selectTimer, selectWorkoutSession } from '../store/player/selectors';
import { advanceTime } from '../store/player/sessionChanges';
import { isRunning, listCues } from '../store/player/timer';
import { describeCue } from '../utils/playerFormat';
import useSessionChange from './useSessionChange';

const POLL_MILLISECONDS = 100;

// A later cue would mark the wrong moment, so it is dropped.
const MAX_CUE_DELAY_MILLISECONDS = 2000;

const listRunningCues = state => (isRunning(selectTimer(state)) ? listCues(selectTimer(state)) : []);

/**
 * Moves the session's timer from phase to phase and plays its cues. JavaScript timers stop in the
 * background, so there the remaining cues are local notifications. The caller never renders again.
 */
const useTimerCues = () => {
    const store = useStore();
    const { clock, cuePlayer, pushGateway } = useServices();
    const changeSession = useSessionChange();

    useEffect(() => {
        let isInBackground = false;

        const playDueCue = () => {
            const now = clock.now();
            const dueCue = listRunningCues(store.getState())
                .filter(cue => cue.timestamp <= now)
                .at(-1);
            if (dueCue && !isInBackground) {
                if (now - dueCue.timestamp <= MAX_CUE_DELAY_MILLISECONDS) {
                    cuePlayer.play(dueCue.name, { isMuted: selectAreCuesMuted(store.getState()) });
                }
                changeSession(advanceTime);
            }
        };

        const scheduleRemainingCues = () => {
            const state = store.getState();
            const cues = listRunningCues(state).filter(cue => cue.timestamp > clock.now());
            if (cues.length > 0 && !selectAreCuesMuted(state)) {
                const session = selectWorkoutSession(state);
                pushGateway.scheduleTimerCues(
                    cues.map(cue => ({
                        timestamp: cue.timestamp,
                        kind: cue.name,
                        ...describeCue(session, cue),
                    })),
                );
            }
        };

        const handleAppState = appState => {
            if (appState === 'background') {
                isInBackground = true;
                scheduleRemainingCues();
            } else if (appState === 'active' && isInBackground) {
                isInBackground = false;
                pushGateway.cancelTimerCues();
                changeSession(advanceTime);
            }
        };

        cuePlayer.prepare();
        // Left over if the app was terminated in the background.
        pushGateway.cancelTimerCues();
        const intervalId = setInterval(playDueCue, POLL_MILLISECONDS);
        const subscription = AppState.addEventListener('change', handleAppState);
        return () => {
            clearInterval(intervalId);
            subscription.remove();
        };
    }, [store, clock, cuePlayer, pushGateway, changeSession]);
};

export default useTimerCues;
