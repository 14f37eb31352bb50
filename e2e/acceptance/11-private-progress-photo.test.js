import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';
import { chooseLibraryPhoto, openClientTab, openProgressTab } from '../support/progress.js';

/** A client adds a photo in the app, and then the coach opens the Photos tab of Client Detail. */
const addPhotoAndOpenAsCoach = async ({ server, openPhone }, { isShared }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const clientPhone = await openPhone(client);
    await openProgressTab(clientPhone, 'Photos');
    await chooseLibraryPhoto(clientPhone);
    await clientPhone.getByRole('switch', 'Share with Theo').setChecked(isShared);
    await clientPhone.tap('Save photo');
    await expect.poll(() => listItems(client, '/photos')).toHaveLength(1);
    const [{ mediaKey }] = await listItems(client, '/photos');

    const coachPhone = await openPhone(coach);
    await openClientTab(coachPhone, client, 'Photos');
    return { coachPhone, mediaStatus: (await coach.get(`/media/${mediaKey}`)).status };
};

test('the coach sees neither a photo with sharing off nor its media key', async ({ server, openPhone }) => {
    const { coachPhone, mediaStatus } = await addPhotoAndOpenAsCoach(
        { server, openPhone },
        { isShared: false },
    );

    await expect(coachPhone.getText('No shared photos')).toBeVisible();
    await expect(coachPhone.getByRole('img', /^Front photo/)).toHaveCount(0);
    expect(mediaStatus).toBe(404);
});

test('the coach sees a photo with sharing on', async ({ server, openPhone }) => {
    const { coachPhone, mediaStatus } = await addPhotoAndOpenAsCoach(
        { server, openPhone },
        { isShared: true },
    );

    await expect(coachPhone.getByRole('img', /^Front photo/)).toBeVisible();
    expect(mediaStatus).toBe(200);
});
