import { addDays, countDaysBetween } from '@matside/domain/dates';
import { formatCount } from '../../../src/utils/format';
import { describeChange } from '../../../src/utils/progressFormat';

const MAX_WEIGHT_DISTANCE_DAYS = 7;
const MIN_DAY_COUNT_FOR_WEEKS = 14;

const getPhotoOrderKey = ({ date, createdAt }) => `${date} ${createdAt}`;

/** Earliest first. */
export const sortPhotos = photos =>
    [...photos].sort((first, second) => (getPhotoOrderKey(first) < getPhotoOrderKey(second) ? -1 : 1));

/** The first date whose weight a comparison of `photos` can show; undefined without photos. */
export const getWeightRangeStart = photos =>
    photos.length > 0 ? addDays(sortPhotos(photos)[0].date, -MAX_WEIGHT_DISTANCE_DAYS) : undefined;

/**
 * Returns the two photos to compare, earliest first: the last two of `pickedIds`, completed by the latest
 * and the earliest of the ordered `photos`.
 */
export const chooseComparedPhotos = (photos, pickedIds) => {
    const pickedPhotos = pickedIds.map(id => photos.find(photo => photo.id === id)).reverse();
    const candidates = [...pickedPhotos, photos.at(-1), photos[0]].filter(Boolean);
    return sortPhotos([...new Set(candidates)].slice(0, 2));
};

/** Returns the weight closest to `date` within a week, if there is one. */
export const findNearestWeight = (weights, date) => {
    const getDistance = weight => Math.abs(countDaysBetween(weight.date, date));
    return weights
        .filter(weight => getDistance(weight) <= MAX_WEIGHT_DISTANCE_DAYS)
        .sort((first, second) => getDistance(first) - getDistance(second))[0];
};

/** "−3.6 kg in 11 weeks", or "11 weeks apart" when the weights tell nothing. */
export const describeComparison = ([firstPhoto, lastPhoto], [firstWeight, lastWeight], units) => {
    const dayCount = lastPhoto ? countDaysBetween(firstPhoto.date, lastPhoto.date) : 0;
    if (dayCount === 0) {
        return '';
    }
    const period =
        dayCount < MIN_DAY_COUNT_FOR_WEEKS
            ? formatCount(dayCount, 'day')
            : formatCount(Math.round(dayCount / 7), 'week');
    const change = firstWeight && lastWeight && describeChange(firstWeight, lastWeight, units);
    return change?.direction
        ? `${change.direction < 0 ? '−' : '+'}${change.amount} in ${period}`
        : `${period} apart`;
};
