import { assignMarks } from '../../components/builder/workoutMarks';

const markTitles = (...titles) => assignMarks(titles.map(title => ({ title })));

test('workouts with the same initial get different labels', () => {
    const marks = markTitles('Core', 'Core & Cardio', 'Cardio Circuit', 'Climb 2');

    expect(marks.map(mark => mark.label)).toEqual(['C', 'CC', 'C·3', 'C2']);
});

test('the workouts of a numbered series share a tone', () => {
    const marks = markTitles('Climb 1', 'Burn 1', 'Climb 2');

    expect(marks.map(mark => mark.tone)).toEqual(['primary', 'accent', 'primary']);
});
