import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { SAMPLE_VIDEO_PATH } from '../dev/demo/sampleVideo.js';
import { postFile } from './support/media.js';
import { getBody } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const coach = await server.createCoach();
const video = await readFile(SAMPLE_VIDEO_PATH);

const LOCATION = '+51.5007-000.1246/';

const encodeUint32 = value => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

const concatenate = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));

const buildBox = (type, content) => concatenate(encodeUint32(8 + content.length), type, content);

const buildExtendedBox = (type, content) =>
    concatenate(encodeUint32(1), type, encodeUint32(0), encodeUint32(16 + content.length), content);

const uploadAndDownload = async content => {
    const { key } = await getBody(postFile(server, coach, content));
    const { url } = await getBody(coach.get(`/media/${key}`));
    return Buffer.from(await (await fetch(url)).arrayBuffer());
};

test.each([
    ['the user data of the movie', buildBox('moov', buildBox('udta', LOCATION))],
    ['the metadata of the movie', buildBox('moov', buildBox('meta', LOCATION))],
    ['the user data of a track', buildBox('moov', buildBox('trak', buildBox('udta', LOCATION)))],
    ['an XMP box', buildBox('uuid', LOCATION)],
    ['a box with a 64-bit size', buildExtendedBox('moov', buildExtendedBox('udta', LOCATION))],
    ['a box that extends to the end', concatenate(encodeUint32(0), 'meta', LOCATION)],
    ['a truncated box', concatenate(encodeUint32(1000), 'meta', LOCATION)],
    ['the end of a large box', buildBox('uuid', 'x'.repeat(200_000) + LOCATION)],
])('a location in %s is erased', async (_description, box) => {
    const storedVideo = await uploadAndDownload(concatenate(video, box));

    expect(storedVideo.includes(LOCATION)).toBe(false);
});

test('metadata becomes padding, and every other byte stays in place', async () => {
    const buildFile = box => concatenate(video, buildBox('moov', box), buildBox('mdat', 'udta samples'));

    const storedVideo = await uploadAndDownload(buildFile(buildBox('udta', LOCATION)));

    expect(storedVideo.equals(buildFile(buildBox('free', Buffer.alloc(LOCATION.length))))).toBe(true);
});

test('a file of more than 20,000 boxes is refused', async () => {
    const content = concatenate(video, Buffer.alloc(8 * 20_000, buildBox('free', '')));

    expect((await postFile(server, coach, content)).body.code).toBe('unsupported_media');
});
