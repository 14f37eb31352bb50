import { findDropIndex, getRowShift } from '../../components/builder/sortableLayout';

const HEIGHTS = [80, 300, 80];

test.each([
    [0, 149, 0],
    [0, 151, 1],
    [0, 9999, 2],
    [2, -341, 0],
])('row %i dragged by %i drops at index %i', (fromIndex, distance, expectedIndex) => {
    expect(findDropIndex(HEIGHTS, fromIndex, distance)).toBe(expectedIndex);
});

test('a dragged row trades heights with the rows that it passes', () => {
    expect([0, 1, 2].map(index => getRowShift(HEIGHTS, index, 0, 1))).toEqual([300, -80, 0]);
});
