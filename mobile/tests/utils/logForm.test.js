import { parseLogForm, toLogFormValues, validateLogForm } from '../../src/utils/logForm';
import { parseSetTexts, toSetTexts } from '../../src/utils/setInput';

const CONTEXT = {
    units: 'imperial',
    timezone: 'America/New_York',
    today: '2026-06-10',
    now: Date.parse('2026-06-10T20:00:00Z'),
};

const LOG = {
    title: 'Legs',
    startedAt: '2026-06-10T18:00:27.000Z',
    date: '2026-06-10',
    durationSec: 1908,
    sets: [{ exerciseId: 'squat', reps: 5, weightKg: 60, seconds: null }],
    effort: null,
    note: '',
};

const parseChanges = changes => parseLogForm({ ...toLogFormValues(LOG, CONTEXT), ...changes }, LOG, CONTEXT);

describe('a typed set', () => {
    const parseWeight = (weight, units) => parseSetTexts({ weight, amount: '5' }, {}, units);

    test('a load of 12,5 is 12.5', () => {
        expect(parseWeight('12,5', 'metric').values.weightKg).toBe(12.5);
    });

    test('a load of 7,2,4 is an error', () => {
        expect(parseWeight('7,2,4', 'metric').errors.weight).toBe('Enter a number from 0 to 1,000 kg');
    });

    test('135 lb reads 135 lb again', () => {
        expect(toSetTexts(parseWeight('135', 'imperial').values, 'imperial').weight).toBe('135');
    });

    test('135 lb is still 135 lb after it was saved unedited in metric', () => {
        const storedSet = parseWeight('135', 'imperial').values;
        const { values } = parseSetTexts(toSetTexts(storedSet, 'metric'), storedSet, 'metric');

        expect(values).toEqual(storedSet);
    });
});

describe('the log form', () => {
    test('saving it unedited changes no stored value', () => {
        expect(parseChanges({})).toEqual(LOG);
    });

    test('a changed date is read in the phone’s time zone', () => {
        expect(parseChanges({ date: '2026-01-15', time: '20:25' }).startedAt).toBe(
            '2026-01-16T01:25:00.000Z',
        );
    });

    test.each(['', '0', '1441', 'soon'])('a duration of "%s" gets its range in minutes', minutes => {
        expect(validateLogForm(parseChanges({ minutes }), CONTEXT).minutes).toBe(
            'Enter a whole number from 1 to 1,440 minutes',
        );
    });

    test('a later time today is an error of the time field', () => {
        expect(validateLogForm(parseChanges({ time: '23:00' }), CONTEXT).time).toBe(
            'The time can’t be in the future',
        );
    });
});
