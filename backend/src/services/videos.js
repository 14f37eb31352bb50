// MP4 and QuickTime files are trees of boxes. Each starts with its size and a type of four characters.
import { open } from 'node:fs/promises';
import { createFieldError } from '../errors.js';

const CONTAINER_TYPES = ['moov', 'trak'];
// These hold the location, the camera model, titles and XMP.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

const HEADER_BYTE_COUNT = 8;
const EXTENDED_HEADER_BYTE_COUNT = 16;
const TYPE_OFFSET = 4;
const MAX_BOX_COUNT = 20_000;
const ZEROS = Buffer.alloc(64 * 1024);

/** Returns the box at `start`, cut off at `parentEnd`, or null where no valid header is. */
const readBox = async (file, start, parentEnd) => {
    const header = Buffer.alloc(EXTENDED_HEADER_BYTE_COUNT);
    await file.read({ buffer: header, position: start });
    const declaredSize = header.readUInt32BE(0);
    // A size of 1 is followed by a 64-bit size, and a size of 0 extends to the end.
    const isExtended = declaredSize === 1;
    const size = isExtended ? Number(header.readBigUInt64BE(HEADER_BYTE_COUNT)) : declaredSize || Infinity;
    const contentStart = start + (isExtended ? EXTENDED_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT);
    const end = Math.min(start + size, parentEnd);
    const type = header.toString('latin1', TYPE_OFFSET, HEADER_BYTE_COUNT);
    return contentStart <= end ? { type, start, contentStart, end } : null;
};

const createBoxLimitError = () =>
    createFieldError({
        code: 'unsupported_media',
        field: 'file',
        detail: `file has more than ${MAX_BOX_COUNT} MP4 boxes`,
        message: 'We can’t use that video. Choose another one.',
    });

/** Lists the top-level boxes and the content of each container. */
const listBoxes = async file => {
    const boxes = [];
    const containers = [{ contentStart: 0, end: (await file.stat()).size }];
    for (const { contentStart, end } of containers) {
        for (let box = await readBox(file, contentStart, end); box; box = await readBox(file, box.end, end)) {
            if (boxes.push(box) > MAX_BOX_COUNT) {
                throw createBoxLimitError();
            }
            if (CONTAINER_TYPES.includes(box.type)) {
                containers.push(box);
            }
        }
    }
    return boxes;
};

/** Turns `box` into padding of the same size, so that the offsets of the video's samples stay valid. */
const eraseBox = async (file, { start, contentStart, end }) => {
    await file.write('free', start + TYPE_OFFSET);
    for (let position = contentStart; position < end; position += ZEROS.length) {
        await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
    }
};

/** Erases the metadata of the movie and of its tracks in place. */
export const eraseVideoMetadata = async filePath => {
    const file = await open(filePath, 'r+');
    try {
        const boxes = await listBoxes(file);
        for (const box of boxes.filter(({ type }) => METADATA_TYPES.includes(type))) {
            await eraseBox(file, box);
        }
    } finally {
        await file.close();
    }
};
