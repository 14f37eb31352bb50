import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';

/** Shows the empty state only once `history`, from useRecordRange, has confirmed that there is nothing. */
const HistoryEmptyState = ({ history, skeleton = <Skeleton hasHero rowCount={1} />, ...emptyStateProps }) => {
    if (history.status === 'loading') {
        return skeleton;
    }
    const unavailableProps = history.status === 'unavailable' && {
        title: 'Nothing on this phone yet',
        message: 'Anything from earlier appears as soon as we can connect.',
    };
    return <EmptyState {...emptyStateProps} {...unavailableProps} />;
};

export default HistoryEmptyState;
