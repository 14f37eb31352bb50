import { getNutritionTarget, listMeals, searchFoods, updateNutritionTarget } from '../../api/nutrition';
import { remoteApi } from '../remoteApi';

const SEARCH_CACHE_SECONDS = 60;

export const {
    useSearchFoodsQuery,
    useListClientMealsQuery,
    useGetClientNutritionTargetQuery,
    useSetClientNutritionTargetMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: ['NutritionTarget'] }).injectEndpoints({
    endpoints: build => ({
        searchFoods: build.query({
            query: text => () => searchFoods(text),
            keepUnusedDataFor: SEARCH_CACHE_SECONDS,
        }),
        listClientMeals: build.query({ query: params => () => listMeals(params) }),
        getClientNutritionTarget: build.query({
            query: userId => () => getNutritionTarget(userId),
            providesTags: ['NutritionTarget'],
        }),
        setClientNutritionTarget: build.mutation({
            query: target => () => updateNutritionTarget(target),
            invalidatesTags: ['NutritionTarget'],
        }),
    }),
});
