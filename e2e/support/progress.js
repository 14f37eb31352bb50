import { createImage } from '../../backend/tests/support/media.js';

/** Opens one of Goals, Measurements, Photos and Badges. */
export const openProgressTab = async (phone, name) => {
    await phone.openTab('Progress');
    await phone.openTab(name);
};

/** From the Measurements tab. */
export const enterWeight = async (phone, text) => {
    await phone.tap('Add measurement');
    await phone.fill('Weight', text);
    await phone.tap('Save');
};

/** From the Photos tab, picks a landscape image and leaves the Add photo form open. */
export const chooseLibraryPhoto = async phone => {
    const buffer = await createImage({ width: 1200, height: 800 }).jpeg().toBuffer();
    await phone.tap('Add photo');
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.tap('Choose from library');
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

/** On a coach's phone, opens a tab of Client Detail. */
export const openClientTab = async (phone, client, name) => {
    await phone.tap(new RegExp(`^${client.displayName}`));
    await phone.openTab(name);
};

export const scrollTextToTop = (phone, text) =>
    phone
        .getText(text)
        .last()
        .evaluate(element => element.scrollIntoView());
