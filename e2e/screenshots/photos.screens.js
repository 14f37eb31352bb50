import { openProgressTab } from '../support/progress.js';
import { test } from './fixtures.js';

test('photos', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Photos');
    await capture(phone, 'photos');
    await phone.getByRole('radio', 'Back').click();
    await capture(phone, 'photos-single');
    await phone.tap(/^Back photo/);
    await capture(phone, 'photo-detail');
    await phone.tap(/^Back photo/);
    await capture(phone, 'image-viewer');
    await phone.tap('Close');
    await phone.tap('Back');
    await phone.tap('Add photo');
    await capture(phone, 'photo-source');
    await phone.tap(/^Take a photo/);
    await capture(phone, 'camera');
    await phone.tap('Turn timer on');
    await phone.tap('Take photo');
    await capture(phone, 'camera-timer');
    await phone.tap('Cancel timer');
    await phone.tap('Turn timer off');
    await phone.tap('Take photo');
    await capture(phone, 'photo-form');
});

test('a first photo, offline and with no coach', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    const openCamera = async permissionResult => {
        await phone.page.evaluate(
            result => window.fakeServices.permissions.setCameraResult(result),
            permissionResult,
        );
        await phone.tap('Add photo');
        await phone.tap(/^Take a photo/);
    };
    await openProgressTab(phone, 'Photos');
    await capture(phone, 'photos-empty');
    await openCamera('denied');
    await capture(phone, 'camera-denied');
    await phone.tap('Not now');
    await phone.setAirplaneMode(true);
    await openCamera('granted');
    await phone.tap('Take photo');
    await capture(phone, 'photo-form-no-coach');
    await phone.tap('Save photo');
    await capture(phone, 'photos-pending');
});

test('photos while loading, failing and offline', async ({ server, captureRequestStates }) => {
    await captureRequestStates(await server.createClient(), 'photos', {
        urlPattern: '**/photos?*',
        openScreen: phone => openProgressTab(phone, 'Photos'),
    });
});

test('the viewer while loading, failing and offline', async ({ demoUsers, captureRequestStates }) => {
    await captureRequestStates(demoUsers.nora, 'image-viewer', {
        urlPattern: '**/media/*',
        openScreen: async phone => {
            await openProgressTab(phone, 'Photos');
            await phone.tap(/^Front photo/);
            await phone.getByRole('heading', 'Progress photo').waitFor();
            await phone.tap(/^Front photo/);
        },
    });
});
