import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import cuePlayer from '../../src/native/cuePlayer';

const mockPlayFile = jest.fn();

jest.mock('react-native-sound', () =>
    Object.assign(
        jest.fn(fileName => ({ play: () => mockPlayFile(fileName) })),
        { setCategory: jest.fn(), MAIN_BUNDLE: '' },
    ),
);

beforeEach(() => {
    jest.spyOn(Vibration, 'vibrate');
    jest.clearAllMocks();
});

test.each(['start', 'interval', 'finish'])('the %s cue plays a bundled sound', cueName => {
    cuePlayer.prepare();
    cuePlayer.play(cueName, { isMuted: false });

    const [[fileName]] = mockPlayFile.mock.calls;
    expect(require('node:fs').readdirSync(`${__dirname}/../../assets/sounds`)).toContain(fileName);
});

test('a muted cue only vibrates', () => {
    cuePlayer.prepare();
    cuePlayer.play('interval', { isMuted: true });

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(mockPlayFile).not.toHaveBeenCalled();
});

test.each([
    ['android', [['Playback', true]]],
    ['ios', []],
])('on %s the audio category leaves the user’s music playing', (platform, expectedCalls) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    cuePlayer.prepare();
    replacedPlatform.restore();

    expect(Sound.setCategory.mock.calls).toEqual(expectedCalls);
});
