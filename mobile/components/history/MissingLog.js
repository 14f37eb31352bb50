import { useSelector } from 'react-redux';
import { selectFailedWrites } from '../../src/store/writeQueue';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import FailedWriteCard from '../FailedWriteCard';
import Screen from '../Screen';
import ScreenScrollView from '../ScreenScrollView';
import Skeleton from '../Skeleton';
import StackHeader from '../StackHeader';

/** The screen in place of a log that is not stored. `status` and `onRetry` are from useStoredLog. */
const MissingLog = ({ logId, status, onRetry }) => {
    const failedWrite = useSelector(selectFailedWrites).find(write => write.payload.id === logId);
    const contentByStatus = {
        loading: <Skeleton rowCount={4} />,
        unavailable: <ErrorState onRetry={onRetry} />,
        missing: (
            <EmptyState
                icon="barbell-outline"
                title="This workout is gone"
                message="It was deleted. Your other workouts are under Train, in History."
            />
        ),
    };
    return (
        <Screen>
            <StackHeader title="Workout" />
            <ScreenScrollView>
                {failedWrite ? <FailedWriteCard write={failedWrite} /> : contentByStatus[status]}
            </ScreenScrollView>
        </Screen>
    );
};

export default MissingLog;
