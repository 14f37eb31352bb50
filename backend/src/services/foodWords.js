const STOP_WORDS = new Set(['a', 'and', 'in', 'of', 'or', 's', 'the', 'to', 'with']);

// Other spellings and regional names, by the word that the USDA table uses.
const SYNONYMS = new Map(
    Object.entries({
        aubergine: 'eggplant',
        beetroot: 'beet',
        courgette: 'zucchini',
        donut: 'doughnut',
        minced: 'ground',
        omelette: 'omelet',
        prawn: 'shrimp',
        rocket: 'arugula',
        swede: 'rutabaga',
        veggie: 'vegetable',
        yoghurt: 'yogurt',
    }),
);

/** The result need not be a word. It is only the same for singular and plural: "cookie", "cookies" → "cooki". */
const removePluralEnding = word =>
    word
        .replace(/(?<=..(?:o|ch|sh))es$/, '')
        .replace(/(?<=..[^su])s$/, '')
        .replace(/(?<=..[^aeiou])(y|ie)$/, 'i');

const normalizeWord = word => {
    const stem = removePluralEnding(word);
    const synonym = SYNONYMS.get(word) ?? SYNONYMS.get(stem);
    return synonym ? removePluralEnding(synonym) : stem;
};

/** Splits a query or a food's description into the ASCII letter and digit sequences that search compares. */
export const splitIntoWords = text =>
    (
        text
            .normalize('NFKD')
            .replace(/\p{Mark}/gu, '')
            .toLowerCase()
            .match(/[a-z0-9]+/g) ?? []
    )
        .filter(word => !STOP_WORDS.has(word))
        .map(normalizeWord);
