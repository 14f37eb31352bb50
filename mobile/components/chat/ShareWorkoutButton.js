import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { getFirstName } from '../../src/utils/clientFormat';
import Button from '../Button';

// A longer name does not fit half of a footer at 320 pt.
const MAX_NAME_LENGTH = 8;

/** Opens the thread with the user's coach, with `log` attached to the next message. */
const ShareWorkoutButton = ({ log }) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    if (!user?.coachId) {
        return null;
    }
    const firstName = getFirstName(user.coachName);
    const sharedLog = {
        id: log.id,
        title: log.title,
        durationSec: log.durationSec,
        setCount: log.sets.length,
    };
    return (
        <Button
            label={`Tell ${firstName.length > MAX_NAME_LENGTH ? 'coach' : firstName}`}
            icon="chatbubble-outline"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Thread', { userId: user.coachId, sharedLog })}
        />
    );
};

export default ShareWorkoutButton;
