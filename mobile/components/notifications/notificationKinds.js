import { formatBestValue } from '../../src/utils/trainingFormat';

const getLogRoute = ({ kind, subjectId: logId, senderName }, user) => {
    const params = { logId, hasCommentsFirst: kind === 'logComment' };
    return user.role === 'coach'
        ? ['ClientLog', { ...params, clientName: senderName }]
        : ['LogDetail', params];
};

const describeBest = ({ best }, user) => {
    const description = `${best.title}: ${formatBestValue(best, user.units)}`;
    return best.otherCount > 0 ? `${description}, and ${best.otherCount} more` : description;
};

const getSubjectTitle = notification => notification.subjectTitle;
const getExcerpt = notification => notification.excerpt;

/** `getAction` follows the sender's name. `getRoute` returns the arguments of `navigation.navigate`. */
export const NOTIFICATION_KINDS = {
    planAssigned: {
        icon: 'calendar-outline',
        tone: 'primary',
        getAction: () => 'assigned you a plan',
        getDetail: getSubjectTitle,
        getRoute: ({ subjectId }) => ['PlanDetail', { planId: subjectId }],
    },
    habitAssigned: {
        icon: 'checkmark-circle-outline',
        tone: 'success',
        getAction: () => 'assigned you a habit',
        getDetail: getSubjectTitle,
        getRoute: () => ['Habits'],
    },
    activityScheduled: {
        icon: 'walk-outline',
        tone: 'accent',
        getAction: ({ subjectTitle }) => `scheduled ${subjectTitle}`,
        getDetail: getExcerpt,
        getRoute: () => ['Tabs', { screen: 'Today' }, { pop: true }],
    },
    logComment: {
        icon: 'chatbubble-outline',
        tone: 'accent',
        getAction: ({ subjectTitle }) => `commented on ${subjectTitle}`,
        getDetail: getExcerpt,
        getRoute: getLogRoute,
    },
    personalBest: {
        icon: 'trophy-outline',
        tone: 'warning',
        getAction: () => 'set a new personal best',
        getDetail: describeBest,
        getRoute: getLogRoute,
    },
    checkIn: {
        icon: 'clipboard-outline',
        tone: 'primary',
        getAction: () => 'sent a check-in',
        getDetail: getExcerpt,
        // A review marks the notification as read, so an unread one is still in the queue.
        getRoute: ({ isRead, subjectId, clientId, senderName }) =>
            isRead
                ? ['ClientCheckIns', { clientId, clientName: senderName }]
                : ['CheckInReview', { checkInId: subjectId }],
    },
    checkInReply: {
        icon: 'clipboard-outline',
        tone: 'primary',
        getAction: () => 'replied to your check-in',
        getDetail: getExcerpt,
        getRoute: () => ['CheckIns'],
    },
    clientConnected: {
        icon: 'person-add-outline',
        tone: 'success',
        getAction: () => 'connected with you',
        getDetail: () => 'Say hello and assign a first plan.',
        getRoute: ({ clientId }) => ['ClientDetail', { clientId }],
    },
};
