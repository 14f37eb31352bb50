import useModerationActions from '../../src/hooks/useModerationActions';
import { formatCount, joinDetails } from '../../src/utils/format';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Row from '../Row';
import AuthorLine from './AuthorLine';
import PostContent from './PostContent';

/** A reported post or comment, with the coach's two choices. */
const ReportedContentCard = ({ content, communityName }) => {
    const { restore, remove } = useModerationActions(content);
    return (
        <Card role="article">
            <AuthorLine content={content} hasMenu={false} />
            <PostContent content={content} />
            <Notice
                tone={content.hidden ? 'warning' : 'neutral'}
                icon="flag-outline"
                message={joinDetails(
                    formatCount(content.reportCount, 'report'),
                    content.hidden ? 'Hidden from members' : 'Still visible',
                    communityName,
                )}
            />
            <Row>
                <Button label={remove.label} variant="danger" isCompact isFlexible onPress={remove.onPress} />
                <Button
                    label={restore.label}
                    variant="secondary"
                    isCompact
                    isFlexible
                    onPress={restore.onPress}
                />
            </Row>
        </Card>
    );
};

export default ReportedContentCard;
