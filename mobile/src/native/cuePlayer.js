import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';

// Android reads a pattern as alternating pauses and durations; iOS reads the pauses between fixed pulses.
const CUES = {
    start: { fileName: 'cue_start.wav', pattern: { android: [0, 150, 80, 400], ios: [0, 500] } },
    interval: { fileName: 'cue_interval.wav', pattern: { android: [0, 400], ios: [0] } },
    finish: {
        fileName: 'cue_finish.wav',
        pattern: { android: [0, 200, 120, 200, 120, 600], ios: [0, 500, 500] },
    },
};

let soundsByCueName = null;

export default {
    /** Loads the sounds, so that the first cue is not late. */
    prepare: () => {
        // On iOS this call would stop the user's music, so the app delegate sets the audio session.
        if (Platform.OS === 'android') {
            Sound.setCategory('Playback', true);
        }
        soundsByCueName ??= Object.fromEntries(
            Object.entries(CUES).map(([name, { fileName }]) => [
                name,
                new Sound(fileName, Sound.MAIN_BUNDLE),
            ]),
        );
    },

    /** `cueName` is `start`, `interval` or `finish`. A muted cue only vibrates. */
    play: (cueName, { isMuted }) => {
        Vibration.vibrate(CUES[cueName].pattern[Platform.OS]);
        if (!isMuted) {
            soundsByCueName?.[cueName].play();
        }
    },
};
