import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../src/store/account/selectors';
import { sizes, spacing } from '../src/theme';
import AppText from './AppText';
import MessagesButton from './chat/MessagesButton';
import NotificationsButton from './notifications/NotificationsButton';
import Row from './Row';
import Touchable from './Touchable';
import UserAvatar from './UserAvatar';

/** The header of a tab: the avatar, which opens Settings, then the title, messages and notifications. */
const TopBar = ({ title }) => {
    const navigation = useNavigation();
    const displayName = useSelector(state => selectUser(state)?.displayName);
    return (
        <Row gap={0} style={styles.bar}>
            <Touchable
                aria-label="Settings"
                onPress={() => navigation.navigate('Settings')}
                style={styles.avatar}
            >
                <UserAvatar name={displayName} size={36} tone="primary" hasOutline />
            </Touchable>
            <AppText
                role="heading"
                variant="title"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.25}
                style={styles.title}
            >
                {title}
            </AppText>
            <MessagesButton />
            <NotificationsButton />
        </Row>
    );
};

const styles = StyleSheet.create({
    bar: { minHeight: sizes.control + spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm },
    avatar: { padding: spacing.xs },
    title: { flex: 1, marginLeft: spacing.sm },
});

export default memo(TopBar);
