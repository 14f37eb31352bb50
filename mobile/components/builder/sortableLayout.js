// Geometry of a sortable list. `heights` holds each row's height with the gap below it, in list order.

/** The index at which a row dragged by `distance` would drop: it passes a row at that row's middle. */
export const findDropIndex = (heights, fromIndex, distance) => {
    'worklet';
    const direction = distance < 0 ? -1 : 1;
    let remainingDistance = Math.abs(distance);
    let index = fromIndex;
    while (remainingDistance > (heights[index + direction] ?? Infinity) / 2) {
        index += direction;
        remainingDistance -= heights[index];
    }
    return index;
};

/** How far the row at `index` moves when the row at `fromIndex` drops at `toIndex`. */
export const getRowShift = (heights, index, fromIndex, toIndex) => {
    'worklet';
    if (index === fromIndex) {
        const passedHeights =
            toIndex > fromIndex
                ? heights.slice(fromIndex + 1, toIndex + 1)
                : heights.slice(toIndex, fromIndex);
        return Math.sign(toIndex - fromIndex) * passedHeights.reduce((sum, height) => sum + height, 0);
    }
    if (index > fromIndex && index <= toIndex) {
        return -heights[fromIndex];
    }
    return index < fromIndex && index >= toIndex ? heights[fromIndex] : 0;
};
