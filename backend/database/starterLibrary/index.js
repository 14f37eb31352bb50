import { buildLibrary } from './buildLibrary.js';
import abs from './exercises/abs.js';
import cardio from './exercises/cardio.js';
import conditioning from './exercises/conditioning.js';
import hips from './exercises/hips.js';
import legs from './exercises/legs.js';
import planks from './exercises/planks.js';
import upperBody from './exercises/upperBody.js';
import weights from './exercises/weights.js';
import coreControl from './plans/coreControl.js';
import dumbbellStrength from './plans/dumbbellStrength.js';
import emomEngine from './plans/emomEngine.js';
import firstSteps from './plans/firstSteps.js';
import fullBody from './plans/fullBody.js';
import quietHours from './plans/quietHours.js';

/** The built-in `{ exercises, workouts, plans }`, as records of their tables. */
export const starterLibrary = buildLibrary({
    exercisesByKey: {
        ...legs,
        ...hips,
        ...upperBody,
        ...weights,
        ...cardio,
        ...conditioning,
        ...planks,
        ...abs,
    },
    plansByKey: { firstSteps, fullBody, dumbbellStrength, coreControl, emomEngine, quietHours },
});
