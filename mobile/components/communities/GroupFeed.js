import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useListPostsInfiniteQuery } from '../../src/store/communities/queries';
import { mergeContent, selectQueuedContent } from '../../src/store/communities/selectors';
import { spacing } from '../../src/theme';
import EmptyState from '../EmptyState';
import PageLoader from '../PageLoader';
import QueryContent from '../QueryContent';
import ScreenList from '../ScreenList';
import FeedSkeleton from './FeedSkeleton';
import PostCard from './PostCard';
import PostPrompt from './PostPrompt';

const renderPost = ({ item }) => <PostCard post={item} />;

/** `notices` show above the posts. */
const GroupFeed = ({ community, notices, refresh }) => {
    const query = useListPostsInfiniteQuery(community.id);
    const queuedPosts = useSelector(state => selectQueuedContent(state, community.id), shallowEqual);
    const isRefused = query.error && !query.error.isRetryable;
    const pages = isRefused ? undefined : query.currentData?.pages;
    const posts = useMemo(() => mergeContent(queuedPosts, pages), [queuedPosts, pages]);

    const loadNextPage = () => {
        if (query.hasNextPage && !query.isFetching) {
            query.fetchNextPage();
        }
    };

    const renderFeedEnd = () =>
        posts.length === 0 ? (
            <EmptyState
                icon="sparkles-outline"
                title="No posts yet"
                message={community.description || 'Be the first: share a win, a question or a photo.'}
            />
        ) : (
            <PageLoader
                isLoading={query.isFetchingNextPage}
                errorMessage={query.isFetchNextPageError && 'We couldn’t load more posts.'}
                onRetry={loadNextPage}
            />
        );

    return (
        <ScreenList
            refresh={refresh}
            data={posts}
            renderItem={renderPost}
            initialNumToRender={5}
            onEndReached={loadNextPage}
            ListHeaderComponent={
                <View style={styles.header}>
                    {notices}
                    <PostPrompt communityId={community.id} />
                </View>
            }
            ListFooterComponent={
                <QueryContent query={query} skeleton={<FeedSkeleton />}>
                    {renderFeedEnd}
                </QueryContent>
            }
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});

export default GroupFeed;
