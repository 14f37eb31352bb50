import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';
import UserAvatar from '../UserAvatar';

const PostPrompt = ({ communityId }) => {
    const navigation = useNavigation();
    const displayName = useSelector(selectUser)?.displayName;
    return (
        <Card onPress={() => navigation.navigate('PostForm', { communityId })} style={styles.card}>
            <UserAvatar name={displayName} size={36} tone="primary" />
            <AppText color="onSurfaceMuted" style={styles.label}>
                Share with the group
            </AppText>
            <AppIcon name="image-outline" color="primary" />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
    label: { flex: 1 },
});

export default PostPrompt;
