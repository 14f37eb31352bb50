import { sumBy } from './numbers.js';

/** A value of the equipment filter, beside the equipment types: nothing at all, or only what the user has. */
export const NO_EQUIPMENT = 'none';
export const OWNED_EQUIPMENT = 'owned';

/** One step per line. A number or bullet that the author typed is dropped, since the app numbers the steps. */
export const listInstructionSteps = ({ instructions }) =>
    instructions
        .split('\n')
        .map(line => line.replace(/^\s*(\d+[.)]|[-•*])\s+/, '').trim())
        .filter(Boolean);

/** Lower case, without accents, hyphens or apostrophes, so that "pushup" finds "Push-up". */
const normalizeText = text =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’-]/g, '');

const matchesEquipment = (requiredEquipment, { equipment, ownedEquipment }) => {
    if (equipment === NO_EQUIPMENT) {
        return requiredEquipment.length === 0;
    }
    if (equipment === OWNED_EQUIPMENT) {
        return requiredEquipment.every(type => ownedEquipment.includes(type));
    }
    return !equipment || requiredEquipment.includes(equipment);
};

/** Prepares the exercises that are not archived for findMatchingExercises, in alphabetical order. */
export const indexExercises = exercises =>
    exercises
        .filter(exercise => !exercise.isArchived)
        .map(exercise => {
            const { name, category, muscles, equipment } = exercise;
            return {
                exercise,
                nameText: normalizeText(name),
                fullText: normalizeText([name, category, ...muscles, ...equipment].join(' ')),
            };
        })
        .sort((first, second) => (first.nameText < second.nameText ? -1 : 1));

/**
 * Returns the exercises that match every word of `query`, those that match by name first.
 * `filters` is `{ query, category, equipment, ownedEquipment }`; null matches everything.
 */
export const findMatchingExercises = (index, filters) => {
    const words = normalizeText(filters.query).split(/\s+/);
    const hasAllWords = text => words.every(word => text.includes(word));
    const matches = index.filter(
        ({ exercise, fullText }) =>
            (!filters.category || exercise.category === filters.category) &&
            matchesEquipment(exercise.equipment, filters) &&
            hasAllWords(fullText),
    );
    return [
        ...matches.filter(({ nameText }) => hasAllWords(nameText)),
        ...matches.filter(({ nameText }) => !hasAllWords(nameText)),
    ].map(({ exercise }) => exercise);
};

/** Returns `{ plan, minutes, equipment }`: the mean length of its workouts, and all that they need. */
export const summarizePlan = (plan, workoutsById, exercisesById) => {
    const workouts = plan.days.map(day => workoutsById[day.workoutId]).filter(Boolean);
    const equipment = workouts
        .flatMap(workout => workout.blocks)
        .flatMap(block => exercisesById[block.exerciseId]?.equipment ?? []);
    return {
        plan,
        minutes: Math.round(sumBy(workouts, workout => workout.estMinutes) / Math.max(1, workouts.length)),
        equipment: [...new Set(equipment)],
    };
};

/** `filters` is `{ goal, level, maxMinutes, equipment, ownedEquipment }`; null matches everything. */
export const filterPlanSummaries = (summaries, filters) =>
    summaries.filter(
        ({ plan, minutes, equipment }) =>
            (!filters.goal || plan.goal === filters.goal) &&
            (!filters.level || plan.level === filters.level) &&
            (!filters.maxMinutes || minutes <= filters.maxMinutes) &&
            matchesEquipment(equipment, filters),
    );
