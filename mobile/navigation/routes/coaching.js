export default {
    client: {
        CheckIns: () => require('../../screens/client/CheckInHistoryScreen').default,
        CheckInForm: () => require('../../screens/client/WeeklyCheckInScreen').default,
    },
    coach: {
        AssignPlan: () => require('../../screens/coach/AssignPlanScreen').default,
        CheckInReply: () => require('../../screens/coach/CheckInReplyScreen').default,
        CheckInReview: () => require('../../screens/coach/CheckInQueueScreen').default,
        ClientDetail: () => require('../../screens/coach/ClientDetailScreen').default,
        ClientLogs: () => require('../../screens/coach/ClientLogListScreen').default,
        ClientLog: () => require('../../screens/coach/ClientLogScreen').default,
        ClientBests: () => require('../../screens/coach/ClientBestsScreen').default,
        ClientSchedule: () => require('../../screens/coach/ClientScheduleScreen').default,
        ClientActivity: () => require('../../screens/coach/ClientActivityScreen').default,
        ClientNote: () => require('../../screens/coach/ClientNoteScreen').default,
        ClientCheckIns: () => require('../../screens/coach/ClientCheckInsScreen').default,
    },
    shared: {
        Notifications: () => require('../../screens/shared/NotificationListScreen').default,
    },
};
