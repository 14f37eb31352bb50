import { createHash } from 'node:crypto';
import { lockFoodVersion, replaceFoods } from '../../src/models/foods.js';
import { COMMON_FOODS } from '../foods/commonFoods.js';
import { readFoods } from '../foods/readFoods.js';

// Increase it after a change to the USDA release, to foods/readFoods.js or to src/services/foodWords.js.
const FORMAT_VERSION = 2;

export const loadContent = async database => {
    const version = createHash('sha256')
        .update(JSON.stringify([FORMAT_VERSION, COMMON_FOODS]))
        .digest('hex');
    if ((await lockFoodVersion(database)) !== version) {
        await replaceFoods(database, await readFoods(), version);
    }
};
