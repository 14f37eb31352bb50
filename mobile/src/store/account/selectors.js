import { selectRecords } from '../records';

export const selectUser = state => selectRecords(state).user;

export const selectUnits = state => selectUser(state)?.units ?? 'metric';
