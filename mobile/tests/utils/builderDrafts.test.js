import { hasChangedElsewhere } from '../../src/utils/builderDrafts';

const BASE_RECORD = { title: 'Legs', days: [{ week: 1, day: 1 }], isArchived: false };
const FIELDS = { title: 'Strong legs', days: [{ week: 1, day: 1 }] };

test.each([
    ['an equal copy of the base record', {}, false],
    ['another title', { title: 'Arms' }, true],
    ['other days', { days: [{ week: 1, day: 2 }] }, true],
    ['the fields of a save whose response was lost', FIELDS, false],
    ['a change to a field that the editor does not save', { isArchived: true }, false],
])('hasChangedElsewhere for a stored record with %s', (_description, changes, expected) => {
    const storedRecord = JSON.parse(JSON.stringify({ ...BASE_RECORD, ...changes }));

    expect(hasChangedElsewhere(BASE_RECORD, storedRecord, FIELDS)).toBe(expected);
});
