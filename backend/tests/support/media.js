import sharp from 'sharp';
import supertest from 'supertest';
import { SAMPLE_VIDEO_PATH } from '../../dev/demo/sampleVideo.js';
import { getBody } from './responses.js';

/** Returns a sharp pipeline for a plain image. */
export const createImage = ({ width = 60, height = 80 } = {}) =>
    sharp({ create: { width, height, channels: 3, background: '#6D35F2' } });

/** Resolves to the response. `content` is a buffer or a file path. */
export const postFile = async (server, user, content, { field = 'file', query = '', ...part } = {}) =>
    supertest(server.url)
        .post(`/media${query}`)
        .auth(await user.getAccessToken(), { type: 'bearer' })
        .attach(field, content, { filename: 'upload', ...part });

/** Returns the media key. */
export const uploadImage = async (server, user) =>
    (await getBody(postFile(server, user, await createImage().jpeg().toBuffer()))).key;

/** Returns the media key of a real H.264 file. */
export const uploadVideo = async (server, user) =>
    (await getBody(postFile(server, user, SAMPLE_VIDEO_PATH))).key;
