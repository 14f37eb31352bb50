import { patchProfile } from '../../api/me';

export const collections = [];

export const writeTypes = {
    patchProfile: {
        send: patchProfile,
        apply: (records, changes) => {
            records.user &&= { ...records.user, ...changes };
        },
        getRecordId: () => 'profile',
        describe: () => 'Your settings',
    },
};
