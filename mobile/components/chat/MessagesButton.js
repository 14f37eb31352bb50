import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnreadMessageCount } from '../../src/store/chat/selectors';
import IconButton from '../IconButton';

const MessagesButton = () => {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="chatbubble-ellipses-outline"
            label="Messages"
            count={useSelector(selectUnreadMessageCount)}
            onPress={() => navigation.navigate('Messages')}
        />
    );
};

export default MessagesButton;
