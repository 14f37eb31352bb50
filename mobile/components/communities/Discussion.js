import { validatePostComment } from '@matside/domain/communities';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useRefresh from '../../src/hooks/useRefresh';
import { queuePostComment } from '../../src/store/communities/actions';
import { refetchCommunities, useListPostCommentsInfiniteQuery } from '../../src/store/communities/queries';
import { mergeContent, selectQueuedContent } from '../../src/store/communities/selectors';
import { selectFailedWrites } from '../../src/store/writeQueue';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Button from '../Button';
import MessageInput from '../chat/MessageInput';
import FailedWriteCard from '../FailedWriteCard';
import OfflineBanner from '../OfflineBanner';
import QueryContent from '../QueryContent';
import ScreenList from '../ScreenList';
import PostCard from './PostCard';
import PostCommentCard from './PostCommentCard';

const renderComment = ({ item }) => <PostCommentCard comment={item} />;

/** A post with its comments, oldest first, above the input for a new one. */
const Discussion = ({ post, isReplying, onGone }) => {
    const dispatch = useDispatch();
    const listRef = useRef(null);
    const shouldScrollRef = useRef(false);
    const query = useListPostCommentsInfiniteQuery(post.id);
    const refresh = useRefresh(() => dispatch(refetchCommunities()));
    const queuedComments = useSelector(state => selectQueuedContent(state, post.id));
    const failedWrites = useSelector(selectFailedWrites).filter(write => write.payload.postId === post.id);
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
                        {failedWrites.map(write => (
                            <FailedWriteCard key={write.id} write={write} />
                        ))}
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

const styles = StyleSheet.create({
    stack: { gap: spacing.sm },
    empty: { paddingVertical: spacing.xxl },
});

export default Discussion;
