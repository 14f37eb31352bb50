import {
    createActivity,
    deleteScheduledItem,
    skipScheduledItem,
    updateScheduledItem,
} from '../../api/scheduledItems';
import { scheduledItems } from './collections';
import { changeItem } from './itemChanges';

const getDependencyIds = ({ enrollmentId }) => [enrollmentId];

export const scheduleWriteTypes = {
    createActivity: {
        isCreate: true,
        send: createActivity,
        apply: (records, activity) =>
            scheduledItems.set(records, {
                ...activity,
                kind: 'activity',
                refId: activity.id,
                enrollmentId: null,
                status: 'pending',
                isSkipped: false,
                reminderMinutes: records.user?.reminderMinutes,
            }),
        describe: ({ title }) => title,
        correctionScreen: 'ActivityForm',
    },
    updateScheduledItem: {
        send: updateScheduledItem,
        apply: (records, changes) =>
            changeItem(records, changes.id, item => ({
                ...changes,
                isSkipped: false,
                status: item.status === 'done' ? 'done' : 'pending',
            })),
        getDependencyIds,
        describe: ({ title }) => `Change ${title}`,
    },
    skipScheduledItem: {
        send: skipScheduledItem,
        apply: (records, { id }) =>
            changeItem(records, id, item => item.status !== 'done' && { isSkipped: true, status: 'missed' }),
        getDependencyIds,
        describe: ({ title }) => `Skip ${title}`,
    },
    deleteActivity: {
        send: deleteScheduledItem,
        apply: (records, { id }) => scheduledItems.remove(records, id),
        describe: ({ title }) => `Delete ${title}`,
    },
};
