import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@matside/domain/media';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createImage, postFile } from './support/media.js';
import { getBody } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const user = await server.createClient();
const jpeg = await createImage().jpeg().toBuffer();

const listFiles = () => readdir(server.context.config.mediaDirectory, { recursive: true });

const uploadAndDownload = async (content, linkName = 'url') => {
    const { key } = await getBody(postFile(server, user, content));
    const links = await getBody(user.get(`/media/${key}`));
    return sharp(await (await fetch(links[linkName])).arrayBuffer()).metadata();
};

/** Sends the headers of a multipart request and the start of its file. */
const startUpload = async contentLength => {
    const request = createRequest(`${server.url}/media`, {
        method: 'POST',
        headers: {
            Authorization: `Bearer ${await user.getAccessToken()}`,
            'Content-Type': 'multipart/form-data; boundary=boundary',
            ...(contentLength && { 'Content-Length': contentLength }),
        },
    });
    request.on('error', () => {});
    request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    request.write(jpeg);
    return request;
};

const getStatus = async request => {
    const [response] = await once(request, 'response');
    request.destroy();
    return response.statusCode;
};

describe('an image', () => {
    test('is stored upright', async () => {
        const rotated = createImage({ width: 80, height: 60 }).withMetadata({ orientation: 6 });

        expect(await uploadAndDownload(await rotated.jpeg().toBuffer())).toMatchObject({
            width: 60,
            height: 80,
        });
    });

    test('loses its metadata', async () => {
        const tagged = createImage().withExif({
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
        });

        expect((await uploadAndDownload(await tagged.jpeg().toBuffer())).exif).toBeUndefined();
    });

    test('has a thumbnail of 480 pixels', async () => {
        const photo = await createImage({ width: 1200, height: 1600 }).jpeg().toBuffer();

        expect(await uploadAndDownload(photo, 'thumbnailUrl')).toMatchObject({ width: 360, height: 480 });
    });

    test('is served with the type of its content, not the declared one', async () => {
        const png = await createImage().png().toBuffer();
        const { key } = await getBody(postFile(server, user, png, { contentType: 'text/html' }));
        const { url } = await getBody(user.get(`/media/${key}`));

        expect((await fetch(url)).headers.get('content-type')).toBe('image/png');
    });
});

describe('an upload leaves no file when it', () => {
    let filesBefore;
    beforeEach(async () => {
        filesBefore = await listFiles();
    });

    const createWidePng = () => createImage({ width: 10_001, height: 5000 }).png().toBuffer();

    test.each([
        [
            'is text named as a video',
            400,
            () => Buffer.from('text'),
            { filename: 'a.mp4', contentType: 'video/mp4' },
        ],
        ['is an SVG', 400, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), {}],
        ['is empty', 400, () => Buffer.alloc(0), {}],
        ['is a truncated image', 400, () => jpeg.subarray(0, 200), {}],
        ['is an image above 15 MB', 413, () => Buffer.concat([jpeg], MAX_IMAGE_BYTES + 1), {}],
        ['is an image above 50 megapixels', 413, createWidePng, {}],
        ['uses another field name', 400, () => jpeg, { field: 'photo' }],
        ['has an unknown query parameter', 400, () => jpeg, { query: '?size=large' }],
    ])('%s', async (_name, expectedStatus, createContent, options) => {
        const response = await postFile(server, user, await createContent(), options);

        expect(response.status).toBe(expectedStatus);
        expect(await listFiles()).toEqual(filesBefore);
    });

    test('is past the rate limit', async () => {
        const uploader = await server.createClient();
        await server.context.rateLimits.uploads.consume(uploader.id, 600);

        expect((await postFile(server, uploader, jpeg)).status).toBe(429);
        expect(await listFiles()).toEqual(filesBefore);
    });

    test('declares more than 200 MB, and is refused before the body arrives', async () => {
        expect(await getStatus(await startUpload(2 * MAX_VIDEO_BYTES))).toBe(413);
        expect(await listFiles()).toEqual(filesBefore);
    });

    test('streams more than 200 MB without declaring its length', async () => {
        const request = await startUpload();
        request.write(Buffer.alloc(MAX_VIDEO_BYTES));
        request.end('\r\n--boundary--\r\n');

        expect(await getStatus(request)).toBe(413);
        expect(await listFiles()).toEqual(filesBefore);
    });

    test('ends before its closing boundary', async () => {
        const request = await startUpload();
        request.end();

        expect(await getStatus(request)).toBe(400);
        expect(await listFiles()).toEqual(filesBefore);
    });

    test('is aborted', async () => {
        const request = await startUpload(1_000_000);
        await expect.poll(listFiles, { timeout: 20_000 }).toHaveLength(filesBefore.length + 1);

        request.destroy();

        await expect.poll(listFiles, { timeout: 20_000 }).toEqual(filesBefore);
    });
});

test('an upload needs a session', async () => {
    const response = await postFile(server, { getAccessToken: () => 'unknown' }, jpeg);

    expect(response.status).toBe(401);
});
