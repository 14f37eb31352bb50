import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { formatReadState } from '../../src/utils/chatFormat';
import { formatTimeOfDay } from '../../src/utils/format';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';

const describeStatus = ({ message, isOwn, showsReadState }, today, timezone) => {
    if (message.isQueued) {
        return { label: 'Pending', icon: 'time-outline', color: 'warning' };
    }
    if (showsReadState) {
        return { label: formatReadState(message, today, timezone), icon: 'checkmark-done', color: 'accent' };
    }
    const time = formatTimeOfDay(message.sentAt, timezone);
    return isOwn && !message.readAt
        ? { label: `Sent ${time}`, icon: 'checkmark', color: 'onSurfaceMuted' }
        : { label: time, color: 'onSurfaceMuted' };
};

/** The line under a message: its time and, for the user's own, whether it is pending, sent or read. */
const MessageStatus = props => {
    const { label, icon, color } = describeStatus(
        props,
        useSelector(selectToday),
        useSelector(selectTimezone),
    );
    return (
        <Row gap={spacing.xs} style={styles.status}>
            {icon && <AppIcon name={icon} size={14} color={color} />}
            <AppText variant={icon ? 'microStrong' : 'micro'} color={color}>
                {label}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    status: { paddingHorizontal: 6, marginTop: spacing.xxs, marginBottom: spacing.sm },
});

export default MessageStatus;
