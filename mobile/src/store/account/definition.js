import { updateProfile } from '../../api/me';

export const collections = [];

export const writeTypes = {
    updateProfile: {
        send: updateProfile,
        apply: (records, changes) => {
            records.user &&= { ...records.user, ...changes };
        },
        getRecordId: () => 'profile',
        describe: () => 'Your settings',
    },
};
