export default {
    client: {
        CheckIns: () => require('../../screens/client/CheckInHistoryScreen').default,
        CheckInForm: () => require('../../screens/client/CheckInFormScreen').default,
    },
    coach: {
        AssignPlan: () => require('../../screens/coach/AssignPlanScreen').default,
        CheckInReview: () => require('../../screens/coach/CheckInReviewScreen').default,
        ClientCheckIns: () => require('../../screens/coach/ClientCheckInsScreen').default,
    },
    shared: {
        Notifications: () => require('../../screens/shared/NotificationListScreen').default,
    },
};
