import { DEMONSTRATIONS } from '@matside/domain/figure/demonstrations';
import { createAnimatedScene, createStillScene } from '@matside/domain/figure/scenes';
import { lruMemoize } from '@reduxjs/toolkit';

// Enough for the exercises of one circuit.
const ANIMATED_SCENE_CACHE_SIZE = 8;

/** False also for a key that a newer server knows and this version of the app does not. */
export const hasDemonstration = demonstrationKey => DEMONSTRATIONS.has(demonstrationKey);

export const getStillScene = lruMemoize(key => createStillScene(DEMONSTRATIONS.get(key)), {
    maxSize: DEMONSTRATIONS.size,
});

export const getAnimatedScene = lruMemoize(key => createAnimatedScene(DEMONSTRATIONS.get(key)), {
    maxSize: ANIMATED_SCENE_CACHE_SIZE,
});
