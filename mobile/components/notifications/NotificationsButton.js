import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnreadNotificationCount } from '../../src/store/coaching/selectors';
import IconButton from '../IconButton';

const NotificationsButton = () => {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="notifications-outline"
            label="Notifications"
            count={useSelector(selectUnreadNotificationCount)}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
};

export default NotificationsButton;
