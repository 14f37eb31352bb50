import { correctWords, listMatchingFoods } from '../models/foods.js';
import { splitIntoWords } from './foodWords.js';

const MAX_WORD_COUNT = 8;

/** Returns the foods that have every word of `query`, or else those that have any. The last word may be unfinished. */
export const findFoods = async (database, query, limit) => {
    const typedWords = [...new Set(splitIntoWords(query))].slice(0, MAX_WORD_COUNT);
    const words = await correctWords(database, typedWords);
    if (words.length === 0) {
        return [];
    }
    const foods = await listMatchingFoods(database, words, { needsAllWords: true, limit });
    return foods.length > 0 ? foods : listMatchingFoods(database, words, { needsAllWords: false, limit });
};
