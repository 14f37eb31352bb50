import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useModerationActions from '../../src/hooks/useModerationActions';
import { spacing } from '../../src/theme';
import { getContentNoun } from '../../src/utils/communityFormat';
import { capitalizeFirst, formatCount, joinDetails } from '../../src/utils/format';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import AuthorLine from './AuthorLine';
import PostContent from './PostContent';

/** A reported post or comment, with a link to its discussion and the coach's two choices. */
const ReportedContentCard = ({ content, communityName }) => {
    const navigation = useNavigation();
    const { restore, remove } = useModerationActions(content);
    const openPost = () => navigation.navigate('Post', { postId: content.postId ?? content.id });
    return (
        <View style={styles.section}>
            <SectionHeader
                title={capitalizeFirst(getContentNoun(content))}
                detail={communityName && `in ${communityName}`}
                action={{
                    label: 'View',
                    'aria-label': `View ${content.authorName}’s ${getContentNoun(content)}`,
                    onPress: openPost,
                }}
            />
            <Card role="article">
                <AuthorLine content={content} hasMenu={false} />
                <PostContent content={content} />
                <Notice
                    tone={content.hidden ? 'warning' : 'neutral'}
                    icon="flag-outline"
                    message={joinDetails(
                        formatCount(content.reportCount, 'report'),
                        content.hidden ? 'Hidden from members' : 'Still visible',
                    )}
                />
                <Row>
                    <Button
                        label={remove.verb}
                        aria-label={remove.label}
                        variant="danger"
                        isCompact
                        isFlexible
                        onPress={remove.onPress}
                    />
                    <Button
                        label={restore.verb}
                        aria-label={restore.label}
                        variant="secondary"
                        isCompact
                        isFlexible
                        onPress={restore.onPress}
                    />
                </Row>
            </Card>
        </View>
    );
};

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
});

export default ReportedContentCard;
