import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getContentTitle } from '../../src/store/builder/selectors';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { capitalizeFirst, joinDetails } from '../../src/utils/format';
import { formatPlanSummary, formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';
import Card from '../Card';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import { formatEquipment } from '../library/filterOptions';
import ListRow from '../ListRow';
import Pill from '../Pill';

const SUMMARY_FORMATTERS = {
    plans: formatPlanSummary,
    workouts: formatWorkoutSummary,
    exercises: ({ category, equipment }) =>
        joinDetails(capitalizeFirst(category), formatEquipment(equipment)),
};

const selectCoverExerciseId = (state, kind, record) => {
    if (kind === 'exercises') {
        return record.id;
    }
    return getCoverExerciseId(
        kind === 'plans' ? selectWorkoutById(state, record.days[0]?.workoutId) : record,
    );
};

const ContentRow = ({ kind, record, action, onPress }) => {
    const coverExerciseId = useSelector(state => selectCoverExerciseId(state, kind, record));
    return (
        <Card isFlush>
            <ListRow
                title={getContentTitle(record)}
                subtitle={SUMMARY_FORMATTERS[kind](record)}
                titleAccessory={
                    <>
                        {record.isPublished && !record.isBuiltIn && <Pill label="Published" tone="success" />}
                        {Boolean(record.videoKey) && <Pill label="Video" icon="videocam" tone="accent" />}
                    </>
                }
                leading={<ExerciseThumbnail exerciseId={coverExerciseId} style={styles.thumbnail} />}
                action={action}
                onPress={() => onPress(record)}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: 64, height: 52, marginLeft: -4 },
});

export default ContentRow;
