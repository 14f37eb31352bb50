// Converts between stored content and the values of the editors' forms.
import { BLANK_BLOCK_OPTIONS, normalizeCircuits } from '@matside/domain/blockEditing';
import { MAX_TITLE_LENGTH } from '@matside/domain/library';
import { sortPlanDays } from '@matside/domain/planEditing';
import { parseQuantity, toInputText } from '@matside/domain/units';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { v4 as generateId } from 'uuid';

const COPY_SUFFIX = ' copy';

const getDraftTitle = (title = '', isCopy) =>
    isCopy ? [...title].slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX : title;

export const toExerciseDraft = (exercise = {}, isCopy) => ({
    name: getDraftTitle(exercise.name, isCopy),
    category: exercise.category ?? 'strength',
    isTimed: exercise.isTimed ?? false,
    instructions: exercise.instructions ?? '',
    formCue: exercise.formCue ?? '',
    equipment: exercise.equipment ?? [],
    muscles: exercise.muscles ?? [],
    videoKey: exercise.videoKey ?? null,
    demonstrationKey: exercise.demonstrationKey ?? null,
    easierExerciseId: exercise.easierExerciseId ?? null,
    harderExerciseId: exercise.harderExerciseId ?? null,
});

/** `key` identifies the block while it is edited and moved. */
export const toBlockDraft = (block, units) => ({
    ...BLANK_BLOCK_OPTIONS,
    ...block,
    key: generateId(),
    // A stored draft holds NaN where the typed weight was not a number.
    weightText: toInputText(Number.isFinite(block.weightKg) ? block.weightKg : null, 'mass', units),
});

export const parseBlockDraft = ({ key, weightText, ...block }, units) => ({
    ...block,
    weightKg: parseQuantity(weightText, 'mass', units, block.weightKg),
    notes: block.notes?.trim() || null,
});

export const toWorkoutDraft = (workout = {}, isCopy, units) => ({
    title: getDraftTitle(workout.title, isCopy),
    blocks: normalizeCircuits((workout.blocks ?? []).map(block => toBlockDraft(block, units))),
    videoKey: workout.videoKey ?? null,
});

export const toPlanDraft = (plan = {}, isCopy) => ({
    title: getDraftTitle(plan.title, isCopy),
    description: plan.description ?? '',
    goal: plan.goal ?? 'general',
    level: plan.level ?? 'beginner',
    weeks: plan.weeks ?? 4,
    days: plan.days ?? [],
    isPublished: !isCopy && !plan.isBuiltIn && Boolean(plan.isPublished),
});

/** The draft keeps the days of removed weeks, so that adding a week back restores it. */
export const parsePlanDraft = draft => ({
    ...draft,
    days: sortPlanDays(draft.days.filter(day => day.week <= draft.weeks)),
});

const isEqual = (first, second) => copyWithStructuralSharing(first, second) === first;

/** Whether saving `fields` would replace a value that `storedRecord` has gained since `baseRecord`. */
export const hasChangedElsewhere = (baseRecord, storedRecord, fields) =>
    Object.entries(fields).some(
        ([name, value]) =>
            !isEqual(baseRecord?.[name], storedRecord?.[name]) && !isEqual(storedRecord?.[name], value),
    );
