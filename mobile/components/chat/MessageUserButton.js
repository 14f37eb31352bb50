import { useNavigation } from '@react-navigation/native';
import Button from '../Button';
import IconButton from '../IconButton';

/** Opens the thread with a user. It is an IconButton, or a Button when it has a `label`. */
const MessageUserButton = ({ userId, name, label, ...buttonProps }) => {
    const navigation = useNavigation();
    const sharedProps = {
        icon: 'chatbubble-outline',
        onPress: () => navigation.navigate('Thread', { userId }),
        ...buttonProps,
    };
    return label ? (
        <Button label={label} variant="secondary" {...sharedProps} />
    ) : (
        <IconButton label={`Message ${name}`} {...sharedProps} />
    );
};

export default MessageUserButton;
