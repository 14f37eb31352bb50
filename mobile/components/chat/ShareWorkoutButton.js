import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { getFirstName } from '../../src/utils/clientFormat';
import Button from '../Button';

/** Opens the thread with the user's coach, with `log` attached to the next message. */
const ShareWorkoutButton = ({ log }) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    if (!user?.coachId) {
        return null;
    }
    const sharedLog = {
        id: log.id,
        title: log.title,
        durationSec: log.durationSec,
        setCount: log.sets.length,
    };
    return (
        <Button
            label={`Tell ${getFirstName(user.coachName)}`}
            icon="chatbubble-outline"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Thread', { userId: user.coachId, sharedLog })}
        />
    );
};

export default ShareWorkoutButton;
