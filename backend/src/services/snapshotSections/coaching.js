import { addDays } from '@matside/domain/dates';
import { checkInTable } from '../../models/checkIns.js';
import { countUnreadNotifications } from '../../models/notifications.js';

const CHECK_IN_DAY_COUNT = 14;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -CHECK_IN_DAY_COUNT);
    const [unreadNotificationCount, checkIns] = await Promise.all([
        countUnreadNotifications(pool, user.id),
        checkInTable.listAll(pool, user.id, { from }),
    ]);
    return { unreadNotificationCount, checkIns: { items: checkIns, from } };
};
