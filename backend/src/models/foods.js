import sql, { raw } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';

// A food's score is its base_score plus each of these, times a fraction from 0 to 1.
const WEIGHTS = {
    // The query is the name or an alias of a common food.
    alias: raw('20'),
    // The share of the query's words that the food has in full.
    wordsMatched: raw('6'),
    // The share of the food's head ("Apples" in "Apples, raw") that is in the query.
    headCovered: raw('4'),
    // How early the query's words come in the description.
    position: raw('3'),
};

/** Blocks other loaders until the transaction ends, and returns the loaded version, if any. */
export const lockFoodVersion = async database => {
    await database.query('LOCK TABLE food_versions');
    return (await queryRow(database, sql`SELECT version FROM food_versions`))?.version;
};

export const replaceFoods = async (database, foods, version) => {
    await database.query('TRUNCATE foods, food_words, food_versions');
    await queryRows(
        database,
        sql`INSERT INTO foods (
                id, name, description, kcal, protein_g, carbs_g, fat_g, portions, words, head_words, aliases, base_score)
            SELECT * FROM json_to_recordset(${JSON.stringify(foods)}) AS food (
                id text, name text, description text, kcal float8, "proteinG" float8, "carbsG" float8, "fatG" float8,
                portions jsonb, words text[], "headWords" text[], aliases text[], "baseScore" real)`,
    );
    await database.query(
        'INSERT INTO food_words SELECT word, count(*) FROM foods, unnest(words) word GROUP BY word',
    );
    await queryRows(database, sql`INSERT INTO food_versions VALUES (${version})`);
    await database.query('ANALYZE foods, food_words');
};

/**
 * Keeps each word that begins a word of the vocabulary. Any other is replaced by the nearest word
 * within one edit (two for a word of 6 or more characters), or dropped.
 */
export const correctWords = async (database, typedWords) => {
    const rows = await queryRows(
        database,
        sql`SELECT coalesce(
                (SELECT typed.word FROM food_words
                 WHERE word >= typed.word AND word < typed.word || '~' LIMIT 1),
                (SELECT word FROM food_words
                 WHERE levenshtein_less_equal(word, typed.word, 2) <= least(2, length(typed.word) / 3)
                 ORDER BY levenshtein(word, typed.word), food_count DESC, word LIMIT 1)
            ) AS word
            FROM unnest(${typedWords}::text[]) WITH ORDINALITY AS typed (word, position)
            ORDER BY position`,
    );
    return rows.map(row => row.word).filter(Boolean);
};

/** `words` hold ASCII letters and digits only. Each also matches the start of a longer word. */
export const listMatchingFoods = (database, words, { needsAllWords, limit }) => {
    const textQuery = words.map(word => `${word}:*`).join(needsAllWords ? ' & ' : ' | ');
    return queryRows(
        database,
        sql`SELECT id, name, description, kcal, protein_g, carbs_g, fat_g, portions
            FROM foods
            WHERE search_vector @@ ${textQuery}::tsquery
            ORDER BY base_score
                + ${WEIGHTS.alias} * (${words.toSorted().join(' ')} = ANY (aliases))::int
                + ${WEIGHTS.headCovered} * (
                    SELECT coalesce(avg((word ^@ ${words.at(-1)} OR word = ANY (${words}))::int::real), 0)
                    FROM unnest(head_words) word)
                + (
                    SELECT avg(coalesce(${WEIGHTS.wordsMatched} + ${WEIGHTS.position}::real / array_position(words, word), 0))
                    FROM unnest(${words}::text[]) word)
                DESC, id
            LIMIT ${limit}`,
    );
};
