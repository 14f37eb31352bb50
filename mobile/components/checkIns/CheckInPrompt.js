import { isCheckInDue } from '@matside/domain/coaching';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useIsNarrowWindow from '../../src/hooks/useIsNarrowWindow';
import { selectUser } from '../../src/store/account/selectors';
import { selectLatestCheckIn } from '../../src/store/coaching/selectors';
import { selectToday } from '../../src/store/environment';
import { formatDay } from '../../src/utils/format';
import Button from '../Button';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import CheckInStatusPill from './CheckInStatusPill';

/** Asks a coached client for the weekly check-in, or shows how the latest one stands. */
const CheckInPrompt = () => {
    const navigation = useNavigation();
    const coachName = useSelector(state => selectUser(state)?.coachName);
    const latestCheckIn = useSelector(selectLatestCheckIn);
    const today = useSelector(selectToday);
    const isNarrow = useIsNarrowWindow();
    if (!coachName) {
        return null;
    }

    const getRowProps = () => {
        if (isCheckInDue(latestCheckIn?.date, today)) {
            const openForm = () => navigation.navigate('CheckInForm');
            return {
                subtitle: `Tell ${coachName} how it went`,
                // The title, the icon and the button do not fit one narrow row.
                ...(isNarrow && { leading: null }),
                action: <Button label="Check in" variant="secondary" isCompact onPress={openForm} />,
            };
        }
        const { reply, date } = latestCheckIn;
        return {
            subtitle: reply ? `${reply.coachName}: ${reply.text}` : formatDay(date, today),
            titleAccessory: <CheckInStatusPill checkIn={latestCheckIn} />,
        };
    };

    return (
        <ListCard>
            <ListRow
                title="Weekly check-in"
                leading={<IconTile icon="clipboard-outline" />}
                onPress={() => navigation.navigate('CheckIns')}
                {...getRowProps()}
            />
        </ListCard>
    );
};

export default CheckInPrompt;
