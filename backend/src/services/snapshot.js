import { importDirectory } from '../importDirectory.js';
import { getToday } from './records.js';

// A module in snapshotSections/ exports `getSection(context, user, today)`, which returns some properties.
const sectionModules = await importDirectory(new URL('snapshotSections/', import.meta.url));

/** Returns everything that the app needs to show Today offline. Its size does not grow with history. */
export const buildSnapshot = async (context, user) => {
    const today = getToday(context, user);
    const sections = await Promise.all(
        Object.values(sectionModules).map(({ getSection }) => getSection(context, user, today)),
    );
    return Object.assign({ serverTime: new Date(context.clock.now()), user }, ...sections);
};
