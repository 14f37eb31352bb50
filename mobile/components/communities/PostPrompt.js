import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { MAX_CONTROL_FONT_SCALE, spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import UserAvatar from '../UserAvatar';

const PostPrompt = ({ communityId }) => {
    const navigation = useNavigation();
    const displayName = useSelector(selectUser)?.displayName;
    return (
        <Card isFlush style={styles.card}>
            <Touchable onPress={() => navigation.navigate('PostForm', { communityId })} style={styles.prompt}>
                <UserAvatar name={displayName} size={36} tone="primary" />
                <AppText
                    color="onSurfaceMuted"
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    style={styles.label}
                >
                    Share with the group
                </AppText>
            </Touchable>
            <IconButton
                icon="image-outline"
                label="Share a photo"
                color="primary"
                onPress={() => navigation.navigate('PostForm', { communityId, startsWithPhoto: true })}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
    prompt: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: spacing.lg,
        paddingVertical: 10,
    },
    label: { flex: 1 },
});

export default PostPrompt;
