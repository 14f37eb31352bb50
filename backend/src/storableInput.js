import { createBadRequestError } from './errors.js';

// The deepest input of the contract has 4 levels.
const MAX_DEPTH = 16;

/** Throws a 400 if parsed JSON holds text that PostgreSQL cannot store, or is too deep to serialize. */
export const assertStorable = (value, name, depth = 0) => {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
        throw createBadRequestError(`${name} contains a NUL character or a lone surrogate`);
    }
    if (depth > MAX_DEPTH) {
        throw createBadRequestError(`${name} is nested more than ${MAX_DEPTH} levels deep`);
    }
    if (Array.isArray(value)) {
        value.forEach(item => assertStorable(item, name, depth + 1));
    } else if (typeof value === 'object' && value !== null) {
        Object.keys(value).forEach(key => assertStorable(value[key], key, depth + 1));
    }
};
