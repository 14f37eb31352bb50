import { StyleSheet } from 'react-native';
import useRequestAction from '../../src/hooks/useRequestAction';
import { useSetPostLikeMutation } from '../../src/store/communities/queries';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../../src/theme';
import { formatCount } from '../../src/utils/format';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import Row from '../Row';
import Touchable from '../Touchable';

const Counter = ({ icon, iconColor = 'onSurfaceVariant', text, onPress, ...touchableProps }) => {
    const content = (
        <Row gap={6} style={styles.counter}>
            <AppIcon name={icon} size={20} color={iconColor} />
            <AppText
                variant="smallStrong"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
                {text}
            </AppText>
        </Row>
    );
    return onPress ? (
        <Touchable onPress={onPress} {...touchableProps}>
            {content}
        </Touchable>
    ) : (
        content
    );
};

/** Without `onOpen` and `onReply`, the comments are on this screen and only their count shows. */
const PostActions = ({ post, onOpen, onReply }) => {
    const runAction = useRequestAction();
    const [setPostLike] = useSetPostLikeMutation();
    const { isLiked, likeCount, commentCount } = post;

    const changeLike = () =>
        runAction({ sendRequest: () => setPostLike({ post, isLiked: !isLiked }).unwrap() });

    return (
        <Row isSpread style={styles.actions}>
            <Row isWrapping gap={spacing.md} style={styles.counters}>
                <Counter
                    aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
                    icon={isLiked ? 'heart' : 'heart-outline'}
                    iconColor={isLiked ? 'danger' : undefined}
                    text={likeCount > 0 ? likeCount : 'Like'}
                    onPress={changeLike}
                />
                <Counter
                    icon="chatbubble-outline"
                    text={commentCount > 0 ? formatCount(commentCount, 'comment') : 'No comments'}
                    onPress={onOpen}
                />
            </Row>
            {onReply && <LinkButton label="Reply" onPress={onReply} />}
        </Row>
    );
};

const styles = StyleSheet.create({
    actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
    counters: { flex: 1, rowGap: 0 },
    counter: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});

export default PostActions;
