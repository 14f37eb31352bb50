import { randomUUID } from 'node:crypto';
import { getBuiltInExerciseId } from '../../../database/starterLibrary/buildLibrary.js';
import { addContent, EXERCISES, PLANS, WORKOUTS } from '../../../src/services/library.js';
import { archiveContent } from '../../../src/services/libraryEdits.js';
import { SAMPLE_VIDEO_PATH } from '../sampleVideo.js';
import { storeMediaFile } from '../storeMediaFile.js';

const SWING_STEPS = [
    'Stand a step behind the kettlebell and hike it back between your legs.',
    'Snap your hips forward so that it floats to chest height.',
    'Let it fall, and hinge only when your arms reach your ribs.',
];

export const addDemoData = async (context, { users: { theo } }) => {
    const addRecord = (kind, fields) => addContent(context, theo, kind, { id: randomUUID(), ...fields });
    const { key: videoKey } = await storeMediaFile(context, theo.id, SAMPLE_VIDEO_PATH);

    const swing = await addRecord(EXERCISES, {
        name: 'Hardstyle swing',
        category: 'strength',
        videoKey,
        instructions: SWING_STEPS.join('\n'),
        formCue: 'Hips, not arms.',
        equipment: ['kettlebell'],
        muscles: ['Glutes', 'Hamstrings'],
    });

    const circuitFields = { format: 'sets', sets: 3, circuitId: 'A' };
    const workout = await addRecord(WORKOUTS, {
        title: 'Swing Ladder',
        videoKey,
        blocks: [
            {
                exerciseId: getBuiltInExerciseId('highKnees'),
                format: 'timed',
                sets: 1,
                seconds: 60,
                isWarmUp: true,
            },
            { exerciseId: swing.id, reps: 15, weightKg: 16, ...circuitFields },
            { exerciseId: getBuiltInExerciseId('pushUp'), reps: 8, ...circuitFields },
            { exerciseId: swing.id, format: 'emom', rounds: 8, reps: 12, weightKg: 16 },
        ],
    });

    const addSwingPlan = (title, weeks) =>
        addRecord(PLANS, {
            title,
            goal: 'conditioning',
            level: 'intermediate',
            weeks,
            days: Array.from({ length: weeks }, (_, index) =>
                [1, 4].map(day => ({ week: index + 1, day, workoutId: workout.id })),
            ).flat(),
        });

    await addSwingPlan('Kettlebell Engine', 12);
    await archiveContent(context, theo, PLANS, (await addSwingPlan('Summer Swings', 3)).id);
};
