// A set is typed as two texts: its `weight`, and its `amount`, which is reps or seconds.
import { validateSet } from '@matside/domain/logs';
import { parseInteger } from '@matside/domain/numbers';
import { parseQuantity, toInputText } from '@matside/domain/units';

/** Returns `seconds` for a timed set and `reps` for any other. */
export const getAmountField = set => (set.seconds || set.target?.seconds ? 'seconds' : 'reps');

export const toSetTexts = (set, units) => ({
    weight: toInputText(set.weightKg ?? null, 'mass', units),
    amount: String(set[getAmountField(set)] ?? ''),
});

/** Returns the `values` of the typed set and its `errors` by text. An unedited weight keeps its stored value. */
export const parseSetTexts = (texts, storedSet, units) => {
    const amountField = getAmountField(storedSet);
    const values = {
        reps: storedSet.reps ?? null,
        seconds: storedSet.seconds ?? null,
        [amountField]: parseInteger(texts.amount),
        weightKg: parseQuantity(texts.weight, 'mass', units, storedSet.weightKg ?? null),
    };
    const errors = validateSet(values, units);
    return { values, errors: { weight: errors.weightKg, amount: errors[amountField] } };
};
