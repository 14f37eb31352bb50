import { test } from './fixtures.js';

test('image viewer', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await phone.tap(/^Nora/);
    await phone.openTab('Photos');
    await phone.tap(/photo/i);
    await capture(phone, 'image-viewer');
});
