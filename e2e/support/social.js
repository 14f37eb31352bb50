import { expect } from './fixtures.js';

/** Opens the thread with `partnerName`, and waits until the socket is connected. */
export const openThread = async (phone, partnerName) => {
    await phone.tap(/^Messages/);
    await phone.tap(new RegExp(`^${partnerName},`));
    await expect(phone.getText(/^(Your|Former) (coach|client)$/)).toBeVisible();
};

export const submitMessage = async (phone, partnerName, text) => {
    await phone.fill(`Message ${partnerName}`, text);
    await phone.tap('Send');
    await expect(phone.getField(`Message ${partnerName}`)).toHaveValue('');
};

/** The texts in the open thread that match, newest first. */
export const getBubbles = (phone, text) => phone.getField('Conversation').getByText(text, { exact: true });

export const attachPhoto = async (phone, buffer) => {
    await phone.tap('Add a photo');
    const chooserPromise = phone.page.waitForEvent('filechooser');
    await phone.tap('Choose from library');
    await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await expect(phone.getField('Attached photo')).toBeVisible();
};

export const openCommunity = async (openPhone, user) => {
    const phone = await openPhone(user);
    await phone.openTab('Community');
    return phone;
};

/** Takes a photo from the open "Add a photo" sheet. */
export const attachCameraPhoto = async phone => {
    await phone.tap('Take a photo');
    await phone.tap('Take photo');
    await expect(phone.getField('Attached photo')).toBeVisible();
};
