import { listBlockedMembers, listCommunities } from '../../api/communities';
import { getPost, listPostComments, listPosts, listReportedContent, setPostLike } from '../../api/posts';
import { definePagedQuery } from '../definePagedQuery';
import { remoteApi } from '../remoteApi';

const TAGS = ['Community'];

const defineQuery = (build, fetchResult) =>
    build.query({ query: argument => () => fetchResult(argument), providesTags: TAGS });

const applyLike = (post, isLiked) => {
    if (post && post.isLiked !== isLiked) {
        post.isLiked = isLiked;
        post.likeCount += isLiked ? 1 : -1;
    }
};

const selectPostQueries = (state, post) => [
    communityApi.endpoints.getPost.select(post.id)(state),
    communityApi.endpoints.listPosts.select(post.communityId)(state),
];

/** Shows the like at once, in the feed and on the post's screen, and takes it back if the request fails. */
const showLikeOptimistically = async ({ post, isLiked }, { dispatch, getState, queryFulfilled }) => {
    const { updateQueryData } = communityApi.util;
    const initialQueries = selectPostQueries(getState(), post);
    const findPost = ({ pages }) => pages.flatMap(page => page.items).find(({ id }) => id === post.id);
    const patches = [
        dispatch(updateQueryData('getPost', post.id, draft => applyLike(draft, isLiked))),
        dispatch(updateQueryData('listPosts', post.communityId, feed => applyLike(findPost(feed), isLiked))),
    ];
    await queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));

    // A fetch that overlaps the request may replace the like with the previous state.
    const hasOverlappingFetch = selectPostQueries(getState(), post).some(
        ({ requestId }, index) =>
            initialQueries[index].isLoading || initialQueries[index].requestId !== requestId,
    );
    if (hasOverlappingFetch) {
        dispatch(refetchCommunities());
    }
};

const communityApi = remoteApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
    endpoints: build => ({
        listCommunities: defineQuery(build, listCommunities),
        listPosts: definePagedQuery(build, listPosts, TAGS),
        getPost: defineQuery(build, getPost),
        listPostComments: definePagedQuery(build, listPostComments, TAGS),
        listReportedContent: defineQuery(build, listReportedContent),
        listBlockedMembers: defineQuery(build, listBlockedMembers),
        setPostLike: build.mutation({
            query:
                ({ post, isLiked }) =>
                () =>
                    setPostLike(post.id, isLiked).then(() => null),
            onQueryStarted: showLikeOptimistically,
        }),
    }),
});

export const {
    useListCommunitiesQuery,
    useListPostsInfiniteQuery,
    useGetPostQuery,
    useListPostCommentsInfiniteQuery,
    useListReportedContentQuery,
    useListBlockedMembersQuery,
    useSetPostLikeMutation,
} = communityApi;

export const refetchCommunities = () => communityApi.util.invalidateTags(TAGS);
