import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useMinuteClock from '../../src/hooks/useMinuteClock';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { formatPostTime } from '../../src/utils/communityFormat';
import AppText from '../AppText';
import PendingPill from '../PendingPill';
import Pill from '../Pill';
import Row from '../Row';
import UserAvatar from '../UserAvatar';
import ContentMenuButton from './ContentMenuButton';

/** The head of a post or comment: who wrote it and when, then its menu. */
const AuthorLine = ({ content, avatarSize = 36, hasMenu = true, onGone }) => {
    const now = useMinuteClock();
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    return (
        <Row gap={10}>
            <UserAvatar name={content.authorName} size={avatarSize} />
            <View style={styles.text}>
                <Row isWrapping gap={6}>
                    <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                        {content.authorName}
                    </AppText>
                    {content.isByCoach && <Pill label="Coach" tone="primary" />}
                    {content.hidden && <Pill label="Hidden" icon="eye-off-outline" tone="danger" />}
                    {content.isReported && <Pill label="Reported" icon="flag-outline" />}
                </Row>
                <AppText variant="small" color="onSurfaceMuted">
                    {formatPostTime(content.createdAt, { now, today, timezone })}
                </AppText>
            </View>
            {content.isQueued ? (
                <PendingPill recordId={content.id} />
            ) : (
                hasMenu && <ContentMenuButton content={content} onGone={onGone} />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1 },
    name: { flexShrink: 1 },
});

export default AuthorLine;
