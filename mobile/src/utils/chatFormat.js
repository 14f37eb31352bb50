import { countDaysBetween } from '@matside/domain/dates';
import { toLocalDate, toLocalDateTime } from '@matside/domain/timezones';
import { formatCalendarDate, formatDay, formatShortDate } from './format';

// Messages of one sender within this time share one timestamp.
const GROUP_WINDOW_MILLISECONDS = 5 * 60_000;

/** "18:35" today, then "Yesterday", "Tue" and "13 Jan". */
export const formatThreadTime = (timestamp, today, timezone) => {
    const { date, time } = toLocalDateTime(timestamp, timezone);
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 1) {
        return dayCount === 1 ? 'Yesterday' : time;
    }
    return dayCount < 7 ? formatCalendarDate(date, 'ddd') : formatShortDate(date, today);
};

export const summarizeMessage = ({ text, imageKey, file }) =>
    text.replace(/\s+/g, ' ') || (imageKey || file ? 'Photo' : 'Shared a workout');

/** The second line of a thread's row. An unread message comes before a draft, and a draft before the rest. */
export const formatPreview = ({ lastMessage, unreadCount }, { userId, draft, queuedMessage }) => {
    if (unreadCount === 0 && draft.trim() !== '') {
        return `Draft: ${summarizeMessage({ text: draft.trim() })}`;
    }
    if (queuedMessage) {
        return `You: ${summarizeMessage(queuedMessage)}`;
    }
    if (!lastMessage) {
        return 'No messages yet. Say hello.';
    }
    return `${lastMessage.senderId === userId ? 'You: ' : ''}${summarizeMessage(lastMessage)}`;
};

/** "Read 18:39", or "Read Tue" when that was on a later day than the message. */
export const formatReadState = ({ sentAt, readAt }, today, timezone) => {
    const { date, time } = toLocalDateTime(readAt, timezone);
    const isSameDay = date === toLocalDate(sentAt, timezone);
    return `Read ${isSameDay ? time : formatThreadTime(readAt, today, timezone)}`;
};

const isSameGroup = (message, nextMessage) =>
    message.senderId === nextMessage.senderId &&
    Boolean(message.isQueued) === Boolean(nextMessage.isQueued) &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) < GROUP_WINDOW_MILLISECONDS;

/**
 * Returns `{ message, isOwn, dayLabel, isGroupEnd, showsReadState }` for each of `messages`, newest first.
 * The read state shows once, under the last of the user's messages that was read.
 */
export const buildMessageRows = (messages, { userId, today, timezone }) => {
    const dates = messages.map(message => toLocalDate(message.sentAt, timezone));
    const lastReadMessage = messages.filter(message => message.senderId === userId && message.readAt).at(-1);
    return messages
        .map((message, index) => ({
            message,
            isOwn: message.senderId === userId,
            dayLabel: dates[index] === dates[index - 1] ? null : formatDay(dates[index], today),
            isGroupEnd: dates[index] !== dates[index + 1] || !isSameGroup(message, messages[index + 1]),
            showsReadState: message === lastReadMessage,
        }))
        .reverse();
};
