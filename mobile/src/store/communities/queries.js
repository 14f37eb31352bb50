import { listBlockedMembers, listCommunities } from '../../api/communities';
import { getPost, listPostComments, listPosts, listReportedContent, setPostLike } from '../../api/posts';
import { remoteApi } from '../remoteApi';

const TAGS = ['Community'];

const PAGING_OPTIONS = { initialPageParam: '', getNextPageParam: page => page.nextCursor ?? undefined };

const defineQuery = (builder, fetchResult) =>
    builder.query({ query: argument => () => fetchResult(argument), providesTags: TAGS });

const definePagedQuery = (builder, fetchPage) =>
    builder.infiniteQuery({
        infiniteQueryOptions: PAGING_OPTIONS,
        query:
            ({ queryArg, pageParam }) =>
            () =>
                fetchPage(queryArg, pageParam || undefined),
        providesTags: TAGS,
    });

const applyLike = (post, isLiked) => {
    if (post && post.isLiked !== isLiked) {
        post.isLiked = isLiked;
        post.likeCount += isLiked ? 1 : -1;
    }
};

/** Shows the like at once, in the feed and on the post's screen, and takes it back if the request fails. */
const showLikeOptimistically = async ({ post, isLiked }, { dispatch, queryFulfilled }) => {
    const { updateQueryData } = communityApi.util;
    const findPost = ({ pages }) => pages.flatMap(page => page.items).find(({ id }) => id === post.id);
    const patches = [
        dispatch(updateQueryData('getPost', post.id, draft => applyLike(draft, isLiked))),
        dispatch(updateQueryData('listPosts', post.communityId, feed => applyLike(findPost(feed), isLiked))),
    ];
    await queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
};

const communityApi = remoteApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
    endpoints: builder => ({
        listCommunities: defineQuery(builder, listCommunities),
        listPosts: definePagedQuery(builder, listPosts),
        getPost: defineQuery(builder, getPost),
        listPostComments: definePagedQuery(builder, listPostComments),
        listReportedContent: defineQuery(builder, listReportedContent),
        listBlockedMembers: defineQuery(builder, listBlockedMembers),
        setPostLike: builder.mutation({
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
