import { useSelector } from 'react-redux';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { selectLogOfItem } from '../../src/store/training/planSelectors';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { joinDetails } from '../../src/utils/format';
import { getCoverExerciseId } from '../../src/utils/trainingFormat';
import IconTile from '../IconTile';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';
import ItemStatusPill from './ItemStatusPill';
import AgendaLogRow from './AgendaLogRow';

/** A scheduled workout or activity, or its log once it is done. */
const ItemRow = ({ item, dayLabel, onPress }) => {
    const isNarrow = useIsNarrow();
    const log = useSelector(state => selectLogOfItem(state, item.id));
    const workout = useSelector(state => selectWorkoutById(state, item.refId));
    const minutes = item.durationMinutes ?? workout?.estMinutes;
    if (log) {
        return <AgendaLogRow log={log} />;
    }
    return (
        <ListRow
            title={item.title}
            subtitle={joinDetails(dayLabel, item.time, minutes && `${minutes} min`, item.notes)}
            leading={
                item.kind === 'workout' ? (
                    <ExerciseThumbnail exerciseId={getCoverExerciseId(workout)} />
                ) : (
                    <IconTile icon="walk-outline" tone="accent" />
                )
            }
            trailing={<PendingPill recordId={item.id} fallback={<ItemStatusPill {...item} />} />}
            hasChevron={!isNarrow && item.status !== 'done'}
            onPress={item.status === 'done' ? undefined : onPress}
        />
    );
};

export default ItemRow;
