// A stage is `{ viewBox: [x, y, width, height], backdrop }`. Its backdrop, the mat and the furniture,
// is a list of `{ colorName, path, transform }`, as is the result of drawPlacements.
import { drawMat, FURNITURE, MAT_DEPTH, PARTS } from './artwork.js';
import { offsetPoint, unwrapAngle } from './geometry.js';
import { listPlacements } from './placements.js';
import { createTimeline } from './timeline.js';

const FRAMES_PER_SECOND = 30;
const MIN_MAT_WIDTH = 132;
const MAT_MARGIN = 10;

const listBoxCorners = ([x, y, width, height]) => [
    [x, y],
    [x + width, y],
    [x, y + height],
    [x + width, y + height],
];

const listPlacedCorners = ({ part, x, y, angle, stretch }) =>
    listBoxCorners(PARTS[part].box).map(([along, across]) =>
        offsetPoint([x, y], angle, along * stretch, across),
    );

const listFurnitureCorners = ({ kind, x, direction }) =>
    listBoxCorners(FURNITURE[kind].box).map(([cornerX, cornerY]) => [x + cornerX * direction, cornerY]);

const drawFurniture = ({ kind, x, direction }) =>
    FURNITURE[kind].shapes.map(([colorName, path]) => ({
        colorName,
        path,
        transform: `translate(${x} 0) scale(${direction} 1)`,
    }));

/** Returns the smallest stage that holds all of `placements`. */
const createStage = (placements, furniture) => {
    const corners = [
        ...placements.flatMap(listPlacedCorners),
        ...(furniture ? listFurnitureCorners(furniture) : []),
    ];
    const minX = corners.reduce((min, [x]) => Math.min(min, x), Infinity);
    const maxX = corners.reduce((max, [x]) => Math.max(max, x), -Infinity);
    const top = Math.floor(corners.reduce((min, [, y]) => Math.min(min, y), 0));
    const width = Math.ceil(Math.max(MIN_MAT_WIDTH, maxX - minX + 2 * MAT_MARGIN));
    const left = Math.round((minX + maxX - width) / 2);
    return {
        viewBox: [left, top, width, MAT_DEPTH - top],
        backdrop: [
            ...drawMat(left, left + width).map(([colorName, path]) => ({ colorName, path })),
            ...(furniture ? drawFurniture(furniture) : []),
        ],
    };
};

export const drawPart = ({ part, isFar }) =>
    PARTS[part].shapes.map(([colorName, path]) => ({
        colorName: isFar ? `${colorName}Far` : colorName,
        path,
    }));

export const drawPlacements = placements =>
    placements.flatMap(placement => {
        const [x, y, angle, stretch] = [placement.x, placement.y, placement.angle, placement.stretch].map(
            value => value.toFixed(2),
        );
        const transform = `translate(${x} ${y}) rotate(${angle}) scale(${stretch} 1)`;
        return drawPart(placement).map(shape => ({ ...shape, transform }));
    });

/** Returns `{ viewBox, shapes }` for the keyframe that stands for `demonstration` in lists. */
export const createStillScene = demonstration => {
    const { getSkeleton, stillTime } = createTimeline(demonstration);
    const placements = listPlacements(getSkeleton(stillTime), demonstration);
    const { viewBox, backdrop } = createStage(placements, demonstration.furniture);
    return { viewBox, shapes: [...backdrop, ...drawPlacements(placements)] };
};

const createTrack = (frames, partIndex) => {
    const { part, isFar } = frames[0][partIndex];
    const samples = [];
    for (const { x, y, angle, stretch } of frames.map(frame => frame[partIndex])) {
        samples.push({ x, y, angle: unwrapAngle(angle, samples.at(-1)?.angle ?? angle), stretch });
    }
    return { part, isFar, samples };
};

/**
 * Samples the loop of `demonstration`. Returns a stage with `duration`, `stillTime` and one track per part,
 * whose `samples` are evenly spaced from 0 to `duration` inclusive, and can be interpolated linearly.
 */
export const createAnimatedScene = demonstration => {
    const { duration, stillTime, getSkeleton } = createTimeline(demonstration);
    const intervalCount = Math.ceil(duration * FRAMES_PER_SECOND);
    const frames = Array.from({ length: intervalCount + 1 }, (_, index) =>
        listPlacements(getSkeleton((duration * index) / intervalCount), demonstration),
    );
    return {
        ...createStage(frames.flat(), demonstration.furniture),
        duration,
        stillTime,
        tracks: frames[0].map((_, partIndex) => createTrack(frames, partIndex)),
    };
};
