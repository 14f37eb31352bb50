import { fileURLToPath } from 'node:url';

/** A short H.264 clip of the app's own figure, for the demo data and the tests. */
export const SAMPLE_VIDEO_PATH = fileURLToPath(new URL('sampleVideo.mp4', import.meta.url));
