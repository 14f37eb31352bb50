import { joinDetails } from '../../src/utils/format';
import { formatBestValue } from '../../src/utils/trainingFormat';
import { ARTWORK_BY_KIND } from './badgeArtwork';

const isBest = badge => badge.kind === 'personalBest';

/** "Personal best" or "7-day streak". */
export const getBadgeName = badge =>
    isBest(badge) ? 'Personal best' : `${ARTWORK_BY_KIND[badge.kind].dayCount}-day streak`;

/** "20 kg" for a personal best, and empty for a streak. */
export const formatBadgeValue = (badge, units) => (isBest(badge) ? formatBestValue(badge, units) : '');

/** "Goblet squat · 20 kg" or "Morning walk". */
export const describeBadge = (badge, units) => joinDetails(badge.title, formatBadgeValue(badge, units));

/** "Up from 18 kg" when the best replaced a lower one. */
export const describePreviousBest = ({ metric, value, previousValue }, units) =>
    previousValue && previousValue < value
        ? `Up from ${formatBestValue({ metric, value: previousValue }, units)}`
        : '';
