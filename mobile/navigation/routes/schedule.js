export default {
    client: {
        PlanDetail: () => require('../../screens/client/PlanDetailScreen').default,
        ActivityForm: () => require('../../screens/client/ActivityFormScreen').default,
    },
};
