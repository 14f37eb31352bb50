import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { radii, useThemedStyles } from '../../src/theme';
import { formatTimeAgo } from '../../src/utils/format';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import { NOTIFICATION_KINDS } from './notificationKinds';

const NotificationRow = ({ notification, now, onRead }) => {
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const user = useSelector(selectUser);
    const kind = NOTIFICATION_KINDS[notification.kind];
    // A newer server may send a kind that this version of the app cannot show.
    if (!kind || !user) {
        return null;
    }
    const { isRead, senderName, subjectId, createdAt } = notification;

    const openSubject = () => {
        navigation.navigate(...kind.getRoute(notification, user));
        if (!isRead) {
            onRead(subjectId);
        }
    };

    return (
        <ListRow
            title={`${senderName} ${kind.getAction(notification)}`}
            titleColor={isRead ? 'onSurfaceVariant' : 'onSurface'}
            subtitle={kind.getDetail(notification, user)}
            subtitleColor="onSurfaceVariant"
            leading={<IconTile icon={kind.icon} tone={kind.tone} />}
            trailing={!isRead && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
            hasChevron={false}
            onPress={openSubject}
        >
            <AppText variant="micro" color="onSurfaceMuted" style={styles.time}>
                {formatTimeAgo(createdAt, now)}
            </AppText>
        </ListRow>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
        time: { marginTop: 2 },
    });

export default NotificationRow;
