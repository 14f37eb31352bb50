import { assertValid } from '../errors.js';
import { storeUpload } from '../services/media.js';
import { createMediaLinks, resolveMediaLink } from '../services/mediaLinks.js';

export const uploadMedia = async ({ context, user, files }, response) => {
    // The validator also accepts a text field named `file`.
    assertValid({ file: !files?.length && 'Choose a photo or a video' }, {});
    response.status(201).json(await storeUpload(context, user.id, files[0].path));
};

export const getMediaLinks = async (request, response) => {
    const { context, user, params, protocol, host } = request;
    response.json(await createMediaLinks(context, user, params.key, `${protocol}://${host}`));
};

export const downloadMedia = async ({ context, params, query }, response) => {
    const { filePath, contentType, remainingSeconds } = await resolveMediaLink(context, {
        ...query,
        ...params,
    });
    response.sendFile(filePath, {
        dotfiles: 'allow',
        headers: {
            'Content-Type': contentType,
            'Cache-Control': `private, max-age=${remainingSeconds}`,
            // The signature is the credential, so a page of any origin may embed the file.
            'Cross-Origin-Resource-Policy': 'cross-origin',
        },
    });
};

export const inspectMedia = downloadMedia;
