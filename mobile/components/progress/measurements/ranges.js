import { addDays } from '@matside/domain/dates';

export const RANGES = [
    { label: '1 month', dayCount: 31 },
    { label: '3 months', dayCount: 92 },
    { label: '6 months', dayCount: 183 },
    { label: '1 year', dayCount: 365 },
    { label: 'All time' },
];

export const DEFAULT_RANGE = RANGES[1];

/** Returns the first date of `range`, or undefined for all time. */
export const getRangeStart = ({ dayCount }, today) => dayCount && addDays(today, -dayCount);
