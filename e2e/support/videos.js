import { uploadVideo } from '../../backend/tests/support/media.js';
import { addExercise } from '../../backend/tests/support/training.js';
import { scheduleWorkout } from './player.js';

export const VIDEO_REQUEST_PATTERN = '**/media/**';

/** Creates a client whose workout today has the video exercise "Sandbag swing", and not "Sandbag snatch". */
export const scheduleVideoWorkout = async (server, { hasFollowAlongVideo } = {}) => {
    const coach = await server.createCoach();
    const addVideoExercise = async name =>
        addExercise(coach, {
            name,
            instructions: 'Hinge at the hips.',
            videoKey: await uploadVideo(server, coach),
        });
    const { id: exerciseId } = await addVideoExercise('Sandbag swing');
    await addVideoExercise('Sandbag snatch');
    const videoKey = hasFollowAlongVideo ? await uploadVideo(server, coach) : undefined;
    return scheduleWorkout(server, [{ exerciseId, format: 'sets', sets: 3, reps: 10 }], { coach, videoKey });
};
