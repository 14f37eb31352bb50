import { addPhoto } from '../backend/tests/support/progress.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { expect, test } from './support/fixtures.js';
import { chooseLibraryPhoto, openClientTab, openProgressTab } from './support/progress.js';

let coach;
let client;
test.beforeEach(async ({ server }) => {
    coach = await server.createCoach();
    client = await server.createClient({ coach });
});

const openPhotos = async openPhone => {
    const phone = await openPhone(client);
    await openProgressTab(phone, 'Photos');
    return phone;
};

const listPhotos = () => listItems(client, '/photos');

const addMonthlyPhotos = (server, months) =>
    Promise.all(months.map(month => addPhoto(server, client, { date: `2025-${month}-01` })));

test('a photo from the camera is uploaded with its pose', async ({ openPhone }) => {
    const phone = await openPhotos(openPhone);

    await phone.tap('Add photo');
    await phone.tap(/^Take a photo/);
    await phone.tap('Take photo');
    await phone.openTab('Side');
    await phone.tap('Save photo');

    await expect(phone.getByRole('button', /^Side photo.*Only you/)).toBeVisible();
    await expect.poll(listPhotos).toMatchObject([{ pose: 'side', sharedWithCoach: false }]);
});

test('the timer takes the photo when it runs out', async ({ openPhone }) => {
    const phone = await openPhotos(openPhone);
    await phone.tap('Add photo');
    await phone.tap(/^Take a photo/);

    await phone.tap('Turn timer on');
    await phone.tap('Take photo');

    await expect(phone.getByRole('button', 'Cancel timer')).toBeVisible();
    await expect(phone.getByRole('button', 'Save photo')).toBeVisible({ timeout: 60_000 });
});

test('closing the camera adds nothing and leaves Add photo usable', async ({ openPhone }) => {
    const phone = await openPhotos(openPhone);
    await phone.tap('Add photo');
    await phone.tap(/^Take a photo/);

    await phone.tap('Close camera');

    await expect(phone.getByRole('button', 'Add photo')).not.toHaveAttribute('aria-busy', 'true');
    await expect(phone.getText('No photos yet')).toBeVisible();
});

test('a failed upload stays pending across a restart', async ({ openPhone }) => {
    const phone = await openPhotos(openPhone);
    await phone.page.route('**/media', route => route.abort());
    await chooseLibraryPhoto(phone);
    await phone.tap('Save photo');
    await expect(phone.getText('Pending')).toBeVisible();

    await phone.relaunch();
    await openProgressTab(phone, 'Photos');
    await expect(phone.getText('Pending')).toBeVisible();
    await phone.page.unroute('**/media');
    await phone.relaunch();

    await expect.poll(listPhotos).toHaveLength(1);
});

test('denied camera access explains why and links to Settings', async ({ openPhone }) => {
    const phone = await openPhotos(openPhone);
    await phone.page.evaluate(() => window.fakeServices.permissions.setCameraResult('denied'));

    await phone.tap('Add photo');
    await phone.tap(/^Take a photo/);
    await expect(phone.getText('Camera access is off')).toBeVisible();
    await phone.tap('Open Settings');

    await expect
        .poll(() => phone.page.evaluate(() => window.fakeServices.permissions.settingsOpenCount))
        .toBe(1);
});

test('the switch on a photo shares it', async ({ server, openPhone }) => {
    await addPhoto(server, client);
    const phone = await openPhotos(openPhone);

    await phone.tap(/^Front photo/);
    await phone.getByRole('switch', 'Share with Theo').click();

    await expect.poll(listPhotos).toMatchObject([{ sharedWithCoach: true }]);
});

test('a coach’s open Photos tab drops a photo when it is unshared', async ({ server, openPhone }) => {
    const photo = await addPhoto(server, client, { sharedWithCoach: true });
    const phone = await openPhone(coach);
    await openClientTab(phone, client, 'Photos');
    await expect(phone.getByRole('img', /^Front photo/)).toBeVisible();

    await getBody(client.put(`/photos/${photo.id}`, { sharedWithCoach: false }));

    await expect(phone.getText('No shared photos')).toBeVisible();
});

test('a deleted photo is gone', async ({ server, openPhone }) => {
    await addPhoto(server, client);
    const phone = await openPhotos(openPhone);

    await phone.tap(/^Front photo/);
    await phone.tap('Delete photo');
    await phone.tap('Delete it');

    await expect(phone.getText('No photos yet')).toBeVisible();
    await expect.poll(listPhotos).toEqual([]);
});

test('two picked photos are compared, the earlier one first', async ({ server, openPhone }) => {
    await addMonthlyPhotos(server, ['01', '02', '03', '04']);
    const phone = await openPhotos(openPhone);

    await phone.getByRole('checkbox', /1 Mar 2025/).click();
    await phone.getByRole('checkbox', /1 Feb 2025/).click();

    await expect(phone.page.getByRole('button', { name: /^Front photo/ })).toHaveText([/1 Feb/, /1 Mar/]);
});

test('the grid loads thumbnails', async ({ server, openPhone }) => {
    const [, photo] = await addMonthlyPhotos(server, ['01', '02', '03']);
    const { thumbnailUrl } = await getBody(client.get(`/media/${photo.mediaKey}`));
    const getPath = url => new URL(url, server.url).pathname;
    const phone = await openPhotos(openPhone);

    const source = await phone
        .getByRole('checkbox', /1 Feb 2025/)
        .locator('img')
        .getAttribute('src');

    expect(getPath(source)).toBe(getPath(thumbnailUrl));
});
