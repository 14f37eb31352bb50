import { roundTo } from './numbers.js';

export const MAX_CHART_POINT_COUNT = 120;

const MAX_TICK_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];
const MIN_STEP = 0.1;

const listExtremes = points => {
    const lowest = points.reduce((best, point) => (point.value < best.value ? point : best));
    const highest = points.reduce((best, point) => (point.value > best.value ? point : best));
    return points.filter(point => point === lowest || point === highest);
};

/**
 * Reduces ordered `{ value }` points to at most MAX_CHART_POINT_COUNT. It keeps the first, the last,
 * and the lowest and highest of each bucket between them, so that no peak is lost.
 */
export const downsamplePoints = points => {
    if (points.length <= MAX_CHART_POINT_COUNT) {
        return points;
    }
    const innerPoints = points.slice(1, -1);
    const bucketCount = (MAX_CHART_POINT_COUNT - 2) / 2;
    const getBucketStart = index => Math.floor((index * innerPoints.length) / bucketCount);
    const buckets = Array.from({ length: bucketCount }, (_, index) =>
        innerPoints.slice(getBucketStart(index), getBucketStart(index + 1)),
    );
    return [points[0], ...buckets.flatMap(listExtremes), points.at(-1)];
};

/** Returns ascending, evenly spaced round values that enclose `values`; at least two. */
export const listAxisTicks = values => {
    const min = Math.min(...values);
    const max = Math.max(...values);
    if (min === max) {
        return [-1, 0, 1].map(offset => Math.round(min) + offset);
    }
    const minStep = Math.max((max - min) / MAX_TICK_INTERVAL_COUNT, MIN_STEP);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const step = magnitude * STEP_FACTORS.find(factor => factor * magnitude >= minStep);
    const firstIndex = Math.floor(roundTo(min / step, 6));
    const lastIndex = Math.max(Math.ceil(roundTo(max / step, 6)), firstIndex + 1);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
        roundTo((firstIndex + index) * step, 1),
    );
};
