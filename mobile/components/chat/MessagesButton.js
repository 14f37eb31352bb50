import { useNavigation, useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnreadMessageCount } from '../../src/store/chat/selectors';
import IconButton from '../IconButton';

const MessagesButton = () => {
    const navigation = useNavigation();
    const unreadCount = useSelector(selectUnreadMessageCount);
    if (useRoute().name === 'Messages') {
        return null;
    }
    return (
        <IconButton
            icon="chatbubble-ellipses-outline"
            label="Messages"
            count={unreadCount}
            onPress={() => navigation.navigate('Messages')}
        />
    );
};

export default MessagesButton;
