export default {
    shared: {
        Thread: () => require('../../screens/shared/ThreadScreen').default,
        GroupList: () => require('../../screens/shared/GroupListScreen').default,
        Post: () => require('../../screens/shared/PostScreen').default,
        PostForm: () => require('../../screens/shared/PostFormScreen').default,
        BlockedMembers: () => require('../../screens/shared/BlockedMembersScreen').default,
    },
    client: {
        Messages: () => require('../../screens/shared/ThreadListScreen').default,
    },
    coach: {
        Broadcast: () => require('../../screens/coach/BroadcastScreen').default,
        GroupForm: () => require('../../screens/coach/GroupFormScreen').default,
        ReportReview: () => require('../../screens/coach/ReportReviewScreen').default,
    },
};
