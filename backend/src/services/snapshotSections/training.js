import { addDays } from '@matside/domain/dates';
import { badgeTable } from '../../models/badges.js';
import { listCurrentEnrollments } from '../../models/enrollments.js';
import { getLibraryVersion } from '../../models/library.js';
import { logTable } from '../../models/logs.js';
import { listLastPerformances } from '../../models/performances.js';
import { listBests } from '../../models/personalBests.js';
import { listSnapshotItems } from '../../models/scheduledItems.js';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 35;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -PAST_DAY_COUNT);
    const to = addDays(today, FUTURE_DAY_COUNT);
    const [libraryVersion, enrollments, items, logs, lastPerformances, bests, badges] = await Promise.all([
        getLibraryVersion(pool, user),
        listCurrentEnrollments(pool, user.id),
        listSnapshotItems(pool, user.id, { from, to, dayCount: FUTURE_DAY_COUNT }),
        logTable.listAll(pool, user.id, { from }),
        listLastPerformances(pool, user.id),
        listBests(pool, user.id),
        badgeTable.listAll(pool, user.id, { from }),
    ]);
    return {
        libraryVersion,
        enrollments: { items: enrollments },
        scheduledItems: { items, from, to },
        logs: { items: logs, from },
        lastPerformances: { items: lastPerformances },
        personalBests: { items: bests },
        badges: { items: badges, from },
    };
};
