import { getWeekStart } from '@matside/domain/dates';
import useWeekHistory from '../../src/hooks/useWeekHistory';
import Notice from '../Notice';
import Skeleton from '../Skeleton';
import RestDayCard from './RestDayCard';

/** A past date with nothing stored is a rest day only once its week has loaded. */
const EmptyPastDay = ({ date }) => {
    const { status, reload } = useWeekHistory(getWeekStart(date));
    if (status === 'unavailable') {
        return (
            <Notice
                tone="warning"
                icon="cloud-offline-outline"
                message="We couldn’t load this day’s workouts."
                action={{ label: 'Try again', onPress: reload }}
            />
        );
    }
    return status === 'loading' ? <Skeleton rowCount={1} /> : <RestDayCard subtitle="No workout logged" />;
};

export default EmptyPastDay;
