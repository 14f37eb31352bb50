import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useIsSocketConnected from '../../src/hooks/useIsSocketConnected';
import { selectUser } from '../../src/store/account/selectors';
import { selectIsOnline } from '../../src/store/environment';
import { sizes, spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';
import UserAvatar from '../UserAvatar';

const getStatus = ({ isOnline, isConnected, isPartnerTyping, isReadOnly, isCoach }) => {
    if (!isOnline) {
        return { label: 'offline', color: 'warning' };
    }
    if (!isConnected) {
        return { label: 'connecting…', color: 'onSurfaceMuted' };
    }
    if (isPartnerTyping) {
        return { label: 'typing…', color: 'primary' };
    }
    const label = `${isReadOnly ? 'Former' : 'Your'} ${isCoach ? 'client' : 'coach'}`;
    return { label, color: 'onSurfaceMuted' };
};

const ThreadHeader = ({ thread, isPartnerTyping }) => {
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const isOnline = useSelector(selectIsOnline);
    const isCoach = useSelector(selectUser)?.role === 'coach';
    const isConnected = useIsSocketConnected();
    const { partnerId, partnerName, isReadOnly } = thread;
    const status = getStatus({ isOnline, isConnected, isPartnerTyping, isReadOnly, isCoach });

    return (
        <View style={[styles.header, { paddingTop: top }]}>
            <Row style={styles.row}>
                <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
                <UserAvatar name={partnerName} />
                <View style={styles.titles}>
                    <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                        {partnerName}
                    </AppText>
                    <AppText
                        aria-live="polite"
                        variant="small"
                        color={status.color}
                        maxFontSizeMultiplier={1.4}
                    >
                        {status.label}
                    </AppText>
                </View>
                {isCoach && !isReadOnly && (
                    <IconButton
                        icon="person-circle-outline"
                        label={`Open ${partnerName}’s profile`}
                        onPress={() =>
                            navigation.navigate('ClientDetail', { clientId: partnerId }, { pop: true })
                        }
                    />
                )}
            </Row>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        header: {
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderBottomColor: colors.border,
            backgroundColor: colors.surface,
        },
        row: { minHeight: sizes.control + spacing.xs, paddingHorizontal: spacing.sm },
        titles: { flex: 1, marginLeft: spacing.xxs },
    });

export default ThreadHeader;
