import { useDispatch, useSelector } from 'react-redux';
import { selectHasSyncFailed, selectIsOnline } from '../src/store/environment';
import { selectHasSnapshot } from '../src/store/records';
import { synchronize } from '../src/store/sync';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children` once the user's data has reached this phone for the first time. */
const SnapshotContent = ({ children }) => {
    const dispatch = useDispatch();
    const hasSnapshot = useSelector(selectHasSnapshot);
    const isUnavailable = useSelector(state => selectHasSyncFailed(state) || !selectIsOnline(state));
    if (hasSnapshot) {
        return children;
    }
    return isUnavailable ? <ErrorState onRetry={() => dispatch(synchronize())} /> : <Skeleton hasHero />;
};

export default SnapshotContent;
