import { importDirectory } from '../../src/importDirectory.js';
import { getToday } from '../../src/services/records.js';
import { createDemoUsers } from './users.js';

// A module in steps/ exports `addDemoData(context, { users, today })`. They run in alphabetical order.
const steps = await importDirectory(new URL('steps/', import.meta.url));

/** Fills a database that has no accounts with months of history that ends today, and returns the users. */
export const loadDemoData = async context => {
    if ((await context.pool.query('SELECT FROM accounts LIMIT 1')).rowCount > 0) {
        return null;
    }
    const users = await createDemoUsers(context.pool);
    const today = getToday(context, users.theo);
    for (const step of Object.values(steps)) {
        await step.addDemoData(context, { users, today });
    }
    return users;
};
