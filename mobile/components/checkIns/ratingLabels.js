// The label of rating 1 comes first.
export const ENERGY_LABELS = ['Drained', 'Low', 'Okay', 'Good', 'Great'];
export const ADHERENCE_LABELS = ['Not at all', 'A little', 'About half', 'Mostly', 'Fully'];
