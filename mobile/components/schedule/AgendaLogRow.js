import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectLogCoverExerciseId } from '../../src/store/training/logSelectors';
import { formatDuration, joinDetails } from '../../src/utils/format';
import { describeImport } from '../../src/utils/healthFormat';
import { toWholeMinutes } from '../../src/utils/logFormat';
import AppIcon from '../AppIcon';
import IconTile from '../IconTile';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';

const AgendaLogRow = ({ log }) => {
    const navigation = useNavigation();
    const exerciseId = useSelector(state => selectLogCoverExerciseId(state, log));
    const isImported = log.source === 'device';
    return (
        <ListRow
            title={log.title}
            subtitle={
                isImported
                    ? joinDetails(`${toWholeMinutes(log.durationSec)} min`, describeImport(log))
                    : `Done in ${formatDuration(log.durationSec)}`
            }
            leading={
                exerciseId ? (
                    <ExerciseThumbnail exerciseId={exerciseId} />
                ) : (
                    <IconTile icon={isImported ? 'watch-outline' : 'walk-outline'} tone="success" />
                )
            }
            trailing={
                <PendingPill
                    recordId={log.id}
                    fallback={<AppIcon name="checkmark-circle" color="success" />}
                />
            }
            hasChevron={false}
            onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
        />
    );
};

export default AgendaLogRow;
