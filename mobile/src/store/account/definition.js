import { patchProfile } from '../../api/me';
import { scheduledItems } from '../training/collections';

/** As on the server, a workout that was moved to another time keeps it. */
const applyPreferredTime = (records, time) => {
    const previousTime = records.user?.preferredWorkoutTime;
    const items = scheduledItems
        .list(records)
        .filter(item => item.kind === 'workout' && item.status === 'pending' && item.time === previousTime);
    scheduledItems.setMany(
        records,
        items.map(item => ({ ...item, time })),
    );
};

export const collections = [];

export const writeTypes = {
    patchProfile: {
        send: patchProfile,
        apply: (records, changes) => {
            if (changes.preferredWorkoutTime) {
                applyPreferredTime(records, changes.preferredWorkoutTime);
            }
            records.user &&= { ...records.user, ...changes };
        },
        getRecordId: () => 'profile',
        describe: () => 'Your settings',
    },
};
