import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';
import { getFirstName } from '../../src/utils/clientFormat';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import UserAvatar from '../UserAvatar';
import AuthorLine from './AuthorLine';
import PostActions from './PostActions';
import PostContent from './PostContent';

/** `isExpanded` is for the post's own screen, where its comments follow. */
const PostCard = ({ post, isExpanded, onGone }) => {
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const { latestComment } = post;
    const canOpen = !isExpanded && !post.isQueued;
    const openPost = () => navigation.navigate('Post', { post });
    const startReply = () => navigation.navigate('Post', { post, isReplying: true });

    return (
        <Card role="article" style={styles.card}>
            <AuthorLine content={post} onGone={onGone} />
            <PostContent content={post} onOpen={canOpen ? openPost : undefined} />
            {latestComment && canOpen && (
                <Touchable onPress={openPost} style={styles.comment}>
                    <UserAvatar name={latestComment.authorName} size={24} />
                    <AppText
                        variant="small"
                        color="onSurfaceVariant"
                        numberOfLines={2}
                        style={styles.commentText}
                    >
                        <AppText variant="smallStrong">{getFirstName(latestComment.authorName)}</AppText>{' '}
                        {latestComment.text}
                    </AppText>
                </Touchable>
            )}
            {!post.isQueued && (
                <PostActions post={post} {...(canOpen && { onOpen: openPost, onReply: startReply })} />
            )}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { gap: 10, paddingTop: 14 },
        comment: {
            minHeight: sizes.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingHorizontal: 10,
            paddingVertical: spacing.sm,
            borderRadius: radii.input,
            backgroundColor: colors.background,
        },
        commentText: { flex: 1 },
    });

export default memo(PostCard);
