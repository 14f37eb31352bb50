import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Imports every module in `directoryUrl` and returns them by base name, in alphabetical order. */
export const importDirectory = async directoryUrl => {
    const fileNames = (await readdir(directoryUrl)).filter(fileName => fileName.endsWith('.js')).sort();
    const modules = {};
    for (const fileName of fileNames) {
        modules[path.basename(fileName, '.js')] = await import(new URL(fileName, directoryUrl).href);
    }
    return modules;
};
