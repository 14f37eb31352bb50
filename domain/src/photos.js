import { checkPastDate, collectErrors } from './validation.js';

export const POSES = ['front', 'side', 'back'];

/** An edit passes `storedDate`, which stays valid even if it is ahead of `today` in a new time zone. */
export const validatePhoto = ({ date }, { today, storedDate }) =>
    collectErrors({ date: date !== storedDate && checkPastDate(date, today) });
