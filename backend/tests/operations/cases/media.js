import { createImage } from '../../support/media.js';
import {
    EVERYONE,
    NOBODY,
    OWNER,
    OWNER_AND_AUTHORING_COACH,
    OWNER_AND_COACH,
    AUTHORING_COACH,
} from '../callers.js';
import { buildSelfCase } from '../caseBuilders.js';

const IMAGE = await createImage().jpeg().toBuffer();

const buildLinkCase = (name, allowed, fixtures) => ({
    name,
    allowed,
    fixtures,
    params: ({ imageKey, videoKey }) => ({ key: imageKey ?? videoKey }),
});

const buildDownloadCase = (name, allowed, keyName) => ({
    name,
    allowed,
    fixtures: ['imageKey', 'imageGrant', 'otherImageKey'],
    params: scenario => ({ key: scenario[keyName], variant: 'original' }),
    query: ({ imageGrant }) => imageGrant,
});

const downloadCases = [
    buildDownloadCase('with its signature', EVERYONE, 'imageKey'),
    buildDownloadCase('with the signature of another key', NOBODY, 'otherImageKey'),
];

export const cases = {
    uploadMedia: buildSelfCase({ file: () => IMAGE }),
    getMediaLinks: [
        buildLinkCase('of a shared photo', OWNER_AND_COACH, ['imageKey', 'sharedPhoto']),
        buildLinkCase('of a private photo', OWNER, ['imageKey', 'privatePhoto']),
        buildLinkCase('of a message', OWNER_AND_AUTHORING_COACH, ['imageKey', 'thread', 'message']),
        buildLinkCase('of a post', OWNER_AND_AUTHORING_COACH, ['imageKey', 'community', 'post']),
        buildLinkCase('of an unattached video', AUTHORING_COACH, ['videoKey']),
        buildLinkCase(
            'of an exercise',
            [...OWNER_AND_AUTHORING_COACH, 'otherClient'],
            ['videoKey', 'exercise'],
        ),
    ],
    downloadMedia: downloadCases,
    inspectMedia: downloadCases,
};
