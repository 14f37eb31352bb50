import { createCheckIn } from '../../api/checkIns';
import { checkIns } from './collections';

export const collections = [checkIns];

export const writeTypes = {
    createCheckIn: {
        isCreate: true,
        send: createCheckIn,
        apply: (records, checkIn, write) => {
            if (!checkIns.find(records, checkIn.id)) {
                const createdAt = new Date(write.createdAt).toISOString();
                checkIns.set(records, { ...checkIn, createdAt, reviewedAt: null, reply: null });
            }
        },
        describe: () => 'Weekly check-in',
        correctionScreen: 'CheckInForm',
    },
};
