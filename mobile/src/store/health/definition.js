import { listDailyMetrics, saveDeviceLink } from '../../api/health';
import { defineCollection } from '../defineCollection';

export const getLinkId = ({ provider, dataGroup }) => `${provider}:${dataGroup}`;

export const dailyMetrics = defineCollection({
    name: 'dailyMetrics',
    selectId: metric => `${metric.date}:${metric.source}`,
    fetchRange: listDailyMetrics,
});

export const deviceLinks = defineCollection({ name: 'deviceLinks', selectId: getLinkId });

export const collections = [dailyMetrics, deviceLinks];

export const writeTypes = {
    saveDeviceLink: {
        send: saveDeviceLink,
        apply: (records, changes) => {
            const storedLink = deviceLinks.find(records, getLinkId(changes));
            deviceLinks.set(records, { status: 'linked', lastSyncAt: null, ...storedLink, ...changes });
        },
        getRecordId: getLinkId,
        describe: () => 'Your device connection',
    },
};
