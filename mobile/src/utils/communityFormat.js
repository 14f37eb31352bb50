import { countDaysBetween } from '@matside/domain/dates';
import { toLocalDate } from '@matside/domain/timezones';
import { formatShortDate, formatTimeAgo } from './format';

const MAX_RELATIVE_DAY_COUNT = 6;

/** "9 min ago" within a week, and "13 Jan" after that. */
export const formatPostTime = (timestamp, { now, today, timezone }) => {
    const date = toLocalDate(timestamp, timezone);
    return countDaysBetween(date, today) > MAX_RELATIVE_DAY_COUNT
        ? formatShortDate(date, today)
        : formatTimeAgo(timestamp, now);
};

/** `content` is a post, or a comment, which has a `postId`. */
export const getContentNoun = content => (content.postId ? 'comment' : 'post');
