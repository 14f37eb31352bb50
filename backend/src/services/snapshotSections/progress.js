import { addDays } from '@matside/domain/dates';
import { goalTable } from '../../models/goals.js';
import { listSnapshotMeasurements } from '../../models/measurements.js';
import { listRecentPhotos } from '../../models/photos.js';

const PAST_DAY_COUNT = 7;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -PAST_DAY_COUNT);
    const [goals, measurements, photos] = await Promise.all([
        goalTable.listAll(pool, user.id),
        listSnapshotMeasurements(pool, user.id, from),
        listRecentPhotos(pool, user.id, from),
    ]);
    return {
        goals: { items: goals },
        measurements: { items: measurements, from },
        photos: { items: photos, from },
    };
};
