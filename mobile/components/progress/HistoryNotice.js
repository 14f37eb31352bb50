import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../src/store/environment';
import Notice from '../Notice';

/** Says that older records are missing when `history`, from useRecordRange, failed to load while online. */
const HistoryNotice = ({ history }) => {
    const isOnline = useSelector(selectIsOnline);
    return (
        <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={isOnline && history.status === 'unavailable' && 'We couldn’t load your full history.'}
            action={{ label: 'Try again', onPress: history.reload }}
        />
    );
};

export default HistoryNotice;
