import { addDays } from '@matside/domain/dates';
import { getDayIndex, getScheduledItemId } from '@matside/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { selectLogOfItem, selectNextWorkoutItem } from '../../src/store/training/planSelectors';
import { selectSchedule, selectWorkoutById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import { formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import Row from '../Row';
import ItemStatusPill from '../schedule/ItemStatusPill';

const getDayStatus = (enrollment, dayIndex) =>
    ['done', 'missed'].find(status => enrollment?.[`${status}DayIndexes`].includes(dayIndex)) ?? 'pending';

const DayLabel = ({ day, date, isNext, align }) => (
    <View>
        <AppText variant="smallStrong" color={isNext ? 'primary' : 'onSurfaceVariant'} align={align}>
            {isNext ? 'Up next' : `Day ${day}`}
        </AppText>
        {Boolean(date) && (
            <AppText variant="micro" color="onSurfaceMuted" align={align}>
                {formatCalendarDate(date, 'ddd D MMM')}
            </AppText>
        )}
    </View>
);

/** Opens the log of a day that is done, the options of one that is scheduled, and otherwise its workout. */
const PlanDayRow = ({ planDay, startDate, enrollment, onOpenOptions }) => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const dayIndex = getDayIndex(planDay);
    const itemId = enrollment && getScheduledItemId(enrollment.id, dayIndex);
    const item = useSelector(state => itemId && selectSchedule(state).find(({ id }) => id === itemId));
    const workout = useSelector(state => selectWorkoutById(state, item?.refId ?? planDay.workoutId));
    const logId = useSelector(state => itemId && selectLogOfItem(state, itemId)?.id);
    const isNext = useSelector(
        state => Boolean(item) && selectNextWorkoutItem(state, { enrollmentId: enrollment.id }) === item,
    );
    const status = item?.status ?? getDayStatus(enrollment, dayIndex);
    const isActive = enrollment?.status === 'active';
    const date = enrollment ? isActive && item?.date : addDays(startDate, dayIndex);
    if (!workout) {
        return null;
    }

    const openDay = () => {
        if (logId) {
            navigation.navigate('LogDetail', { logId });
        } else if (item && status !== 'done' && enrollment.status !== 'paused') {
            onOpenOptions(item);
        } else {
            navigation.navigate('WorkoutPreview', { workoutId: workout.id });
        }
    };

    const marker =
        status === 'pending' ? (
            <DayLabel day={planDay.day} date={date} isNext={isNext} align={isLargeText ? 'left' : 'right'} />
        ) : (
            <ItemStatusPill status={status} isSkipped={item?.isSkipped} />
        );

    return (
        <ListRow
            title={workout.title}
            subtitle={formatWorkoutSummary(workout)}
            leading={<ExerciseThumbnail exerciseId={getCoverExerciseId(workout)} style={styles.thumbnail} />}
            trailing={!isLargeText && marker}
            hasChevron={!isNarrow}
            onPress={openDay}
        >
            {isLargeText && <Row>{marker}</Row>}
        </ListRow>
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: 60, height: 46, marginLeft: -spacing.sm },
});

export default PlanDayRow;
