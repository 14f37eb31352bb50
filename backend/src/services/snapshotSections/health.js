import { addDays } from '@matside/domain/dates';
import { dailyMetricTable } from '../../models/dailyMetrics.js';
import { listUserDeviceLinks } from '../../models/deviceLinks.js';

const PAST_DAY_COUNT = 7;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -PAST_DAY_COUNT);
    const [metrics, links] = await Promise.all([
        dailyMetricTable.listAll(pool, user.id, { from }),
        listUserDeviceLinks(pool, user.id),
    ]);
    return { dailyMetrics: { items: metrics, from }, deviceLinks: { items: links } };
};
