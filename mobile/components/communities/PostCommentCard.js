import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import Card from '../Card';
import AuthorLine from './AuthorLine';
import PostContent from './PostContent';

const PostCommentCard = ({ comment }) => (
    <Card role="article" style={styles.card}>
        <AuthorLine content={comment} avatarSize={32} />
        <PostContent content={comment} />
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: 6, paddingVertical: spacing.md, marginLeft: spacing.lg },
});

export default memo(PostCommentCard);
