import { validatePostComment } from '@matside/domain/communities';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import MessageInput from '../../components/chat/MessageInput';
import PostCard from '../../components/communities/PostCard';
import PostCommentCard from '../../components/communities/PostCommentCard';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { queuePostComment } from '../../src/store/communities/actions';
import {
    refetchCommunities,
    useGetPostQuery,
    useListPostCommentsInfiniteQuery,
} from '../../src/store/communities/queries';
import { mergeContent, selectQueuedContent } from '../../src/store/communities/selectors';
import { spacing } from '../../src/theme';

const renderComment = ({ item }) => <PostCommentCard comment={item} />;

const Discussion = ({ post, isReplying, onGone }) => {
    const dispatch = useDispatch();
    const listRef = useRef(null);
    const shouldScrollRef = useRef(false);
    const query = useListPostCommentsInfiniteQuery(post.id);
    const refresh = useRefresh(() => dispatch(refetchCommunities()));
    const queuedComments = useSelector(state => selectQueuedContent(state, post.id));
    const comments = mergeContent(queuedComments, query.currentData?.pages).reverse();

    const queueComment = text => {
        shouldScrollRef.current = true;
        return dispatch(queuePostComment(post.id, text));
    };

    const revealSentComment = (_width, height) => {
        if (shouldScrollRef.current) {
            shouldScrollRef.current = false;
            listRef.current.scrollToOffset({ offset: height });
        }
    };

    return (
        <>
            <ScreenList
                ref={listRef}
                refresh={refresh}
                data={comments}
                renderItem={renderComment}
                initialNumToRender={25}
                onContentSizeChange={revealSentComment}
                contentStyle={styles.stack}
                ListHeaderComponent={
                    <View style={styles.stack}>
                        <OfflineBanner message="Comments send when you’re back." />
                        <PostCard post={post} isExpanded onGone={onGone} />
                        {query.hasNextPage && (
                            <Button
                                label="Show earlier comments"
                                variant="text"
                                isCompact
                                isLoading={query.isFetchingNextPage}
                                onPress={() => query.fetchNextPage()}
                            />
                        )}
                    </View>
                }
                ListFooterComponent={
                    <View style={styles.stack}>
                        <FailedWriteList types={['createPostComment']} />
                        <QueryContent query={query}>
                            {() =>
                                comments.length === 0 && (
                                    <AppText color="onSurfaceMuted" align="center" style={styles.empty}>
                                        Be the first to reply.
                                    </AppText>
                                )
                            }
                        </QueryContent>
                    </View>
                }
            />
            <MessageInput
                draftId={post.id}
                label="Write a comment"
                autoFocus={isReplying}
                validate={validatePostComment}
                onSend={queueComment}
            />
        </>
    );
};

/** `post` is the feed's copy, which shows until the request answers, and offline. */
const PostScreen = ({ navigation, route }) => {
    const { post, isReplying } = route.params;
    const { currentData, error } = useGetPostQuery(post.id);
    return (
        <Screen>
            <StackHeader title="Post" />
            {error?.status === 404 ? (
                <ScreenScrollView>
                    <EmptyState
                        icon="eye-off-outline"
                        tone="neutral"
                        title="This post isn’t available"
                        message="It was removed, or it’s hidden until the coach has reviewed it."
                        action={{
                            label: 'Back to the group',
                            variant: 'secondary',
                            onPress: () => navigation.goBack(),
                        }}
                    />
                </ScreenScrollView>
            ) : (
                <Discussion
                    post={currentData ?? post}
                    isReplying={isReplying}
                    onGone={() => navigation.goBack()}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    stack: { gap: spacing.sm },
    empty: { paddingVertical: spacing.xxl },
});

export default PostScreen;
