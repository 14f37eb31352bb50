import Discussion from '../../components/communities/Discussion';
import FeedSkeleton from '../../components/communities/FeedSkeleton';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useGetPostQuery } from '../../src/store/communities/queries';

/** Takes a `postId`, or the feed's copy of the `post`, which shows until the request answers, and offline. */
const PostScreen = ({ navigation, route }) => {
    const { post: feedPost, postId = feedPost.id, isReplying } = route.params;
    const query = useGetPostQuery(postId);
    const post = query.currentData ?? feedPost;
    const goBack = () => navigation.goBack();

    const renderBody = () => {
        if (query.error?.status === 404) {
            return (
                <ScreenScrollView>
                    <EmptyState
                        icon="eye-off-outline"
                        tone="neutral"
                        title="This post isn’t available"
                        message="It was removed, or it’s hidden until the coach has reviewed it."
                        action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
                    />
                </ScreenScrollView>
            );
        }
        return post ? (
            <Discussion post={post} isReplying={isReplying} onGone={goBack} />
        ) : (
            <ScreenScrollView>
                <QueryContent query={query} skeleton={<FeedSkeleton />} />
            </ScreenScrollView>
        );
    };

    return (
        <Screen>
            <StackHeader title="Post" />
            {renderBody()}
        </Screen>
    );
};

export default PostScreen;
