import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

/** Every path in these checks is relative to mobile/. */
export const resolvePath = filePath => path.join(MOBILE_DIRECTORY, filePath);

export const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');

export const listFiles = (directory, ...extensions) =>
    readdirSync(resolvePath(directory), { recursive: true })
        .filter(filePath => extensions.includes(path.extname(filePath)))
        .map(filePath => path.join(directory, filePath))
        .sort();

/** Returns the distinct values of the first group of `pattern` in `text`, sorted. */
export const listMatches = (text, pattern) =>
    [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
