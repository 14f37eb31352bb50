import { scheduleVideoWorkout, VIDEO_REQUEST_PATTERN } from '../support/videos.js';
import { test } from './fixtures.js';

test('a workout with videos', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await scheduleVideoWorkout(server, { hasFollowAlongVideo: true }));
    await phone.tap(/^Today at/i);
    await capture(phone, 'workout-preview-video');
    await phone.tap('Start workout');
    await capture(phone, 'player-video');
    await phone.tap('Follow along');
    await capture(phone, 'player-follow-along');
});

test('a video that is not downloaded', async ({ server, captureRequestStates }) => {
    await captureRequestStates(await scheduleVideoWorkout(server), 'player-video', {
        urlPattern: VIDEO_REQUEST_PATTERN,
        openScreen: phone => phone.tap('Start workout'),
    });
});
