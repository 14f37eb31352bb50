import { enrollments, scheduledItems } from './collections';

const DAY_INDEX_FIELDS = { done: 'doneDayIndexes', missed: 'missedDayIndexes', pending: 'pendingDayIndexes' };

const recordDayStatus = (enrollment, item) => {
    for (const [status, field] of Object.entries(DAY_INDEX_FIELDS)) {
        const otherIndexes = enrollment[field].filter(dayIndex => dayIndex !== item.dayIndex);
        enrollment[field] = status === item.status ? [...otherIndexes, item.dayIndex] : otherIndexes;
    }
};

export const refreshEnrollmentStatus = enrollment => {
    const openStatus = enrollment.pausedOn ? 'paused' : 'active';
    enrollment.status = enrollment.pendingDayIndexes.length > 0 ? openStatus : 'completed';
};

/** Stores changed items in a draft of the records, and updates the progress of their enrollments. */
export const setItems = (records, items) => {
    for (const item of items) {
        const enrollment = enrollments.find(records, item.enrollmentId);
        if (enrollment && scheduledItems.find(records, item.id)?.status !== item.status) {
            recordDayStatus(enrollment, item);
            refreshEnrollmentStatus(enrollment);
        }
    }
    scheduledItems.setMany(records, items);
};

export const changeItem = (records, id, getChanges) => {
    const item = scheduledItems.find(records, id);
    if (item) {
        setItems(records, [{ ...item, ...getChanges(item) }]);
    }
};
