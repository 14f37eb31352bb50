import * as trainingCollections from './collections';
import { enrollmentWriteTypes } from './enrollmentWrites';
import { logWriteTypes } from './logWrites';
import { scheduleWriteTypes } from './scheduleWrites';

export const collections = Object.values(trainingCollections);

export const writeTypes = { ...enrollmentWriteTypes, ...scheduleWriteTypes, ...logWriteTypes };
