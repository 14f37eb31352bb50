import { getEnrollmentPlan } from '../../api/library';
import { remoteApi } from '../remoteApi';

export const { useEnrollmentPlanQuery } = remoteApi.injectEndpoints({
    endpoints: builder => ({
        // Not cached, because the editor takes the first result as the start of its form.
        enrollmentPlan: builder.query({ query: id => () => getEnrollmentPlan(id), keepUnusedDataFor: 0 }),
    }),
});
