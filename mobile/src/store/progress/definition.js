import * as progressCollections from './collections';

export const collections = Object.values(progressCollections);

export const writeTypes = {};
