// Writes screenshots/contact-sheets/*.svg: several frames of every demonstration, or of those named as arguments.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { DEMONSTRATIONS } from '@matside/domain/figure/demonstrations';
import { PALETTES } from '@matside/domain/figure/palettes';
import { listPlacements } from '@matside/domain/figure/placements';
import { createAnimatedScene, drawPlacements } from '@matside/domain/figure/scenes';
import { createTimeline } from '@matside/domain/figure/timeline';
import { renderShapes } from './figureSvg.js';

const OUTPUT_DIRECTORY = new URL('../screenshots/contact-sheets/', import.meta.url);
const CELL = { width: 240, height: 190 };
const FRAME_COUNT = 8;
const ROWS_PER_SHEET = 8;

/** Spreads the frames over the moves between keyframes, leaving out the holds. */
const listFrameTimes = (keyframes, moveSeconds) =>
    Array.from({ length: FRAME_COUNT }, (_, index) => {
        const position = (index * keyframes.length) / FRAME_COUNT;
        return keyframes[Math.floor(position)].departureTime + (position % 1) * moveSeconds;
    });

const renderRow = (key, rowIndex) => {
    const demonstration = DEMONSTRATIONS.get(key);
    const { keyframes, getSkeleton } = createTimeline(demonstration);
    const { viewBox, backdrop } = createAnimatedScene(demonstration);
    const top = rowIndex * CELL.height;
    const cells = listFrameTimes(keyframes, demonstration.moveSeconds).map((time, columnIndex) => {
        const shapes = [...backdrop, ...drawPlacements(listPlacements(getSkeleton(time), demonstration))];
        return `<svg x="${columnIndex * CELL.width + 4}" y="${top + 12}" width="${CELL.width - 8}"
            height="${CELL.height - 16}" viewBox="${viewBox.join(' ')}" preserveAspectRatio="xMidYMax">
            ${renderShapes(shapes, PALETTES.light)}</svg>`;
    });
    return `${cells.join('')}<text x="4" y="${top + 16}" font-family="sans-serif" font-size="16">${key}</text>`;
};

const renderSheet = keys =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_COUNT * CELL.width}" height="${keys.length * CELL.height}">
        <rect width="100%" height="100%" fill="#EBE3FE"/>${keys.map(renderRow).join('')}</svg>`;

const keys = process.argv.length > 2 ? process.argv.slice(2) : [...DEMONSTRATIONS.keys()];
const unknownKey = keys.find(key => !DEMONSTRATIONS.has(key));
if (unknownKey) {
    throw new Error(`Unknown demonstration key "${unknownKey}"`);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (let index = 0; index * ROWS_PER_SHEET < keys.length; index++) {
    const sheetKeys = keys.slice(index * ROWS_PER_SHEET, (index + 1) * ROWS_PER_SHEET);
    await writeFile(new URL(`${index + 1}.svg`, OUTPUT_DIRECTORY), renderSheet(sheetKeys));
}
