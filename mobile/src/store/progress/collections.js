import { listMeasurements } from '../../api/measurements';
import { listPhotos } from '../../api/photos';
import { defineCollection } from '../defineCollection';

export const goals = defineCollection({ name: 'goals' });
export const measurements = defineCollection({ name: 'measurements', fetchRange: listMeasurements });
export const photos = defineCollection({ name: 'photos', fetchRange: listPhotos });
