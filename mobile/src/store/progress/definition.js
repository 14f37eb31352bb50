import * as progressCollections from './collections';
import { goalWriteTypes } from './goalWrites';
import { measurementWriteTypes } from './measurementWrites';
import { photoWriteTypes } from './photoWrites';

export const collections = Object.values(progressCollections);

export const writeTypes = { ...goalWriteTypes, ...measurementWriteTypes, ...photoWriteTypes };
