import { addDays } from '@matside/domain/dates';
import { getDayIndex, getScheduledItemId } from '@matside/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLogOfItem, selectNextWorkoutItem } from '../../src/store/training/planSelectors';
import { selectSchedule, selectWorkoutById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { formatCalendarDate, formatDateRange } from '../../src/utils/format';
import { formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import ItemStatusPill from '../schedule/ItemStatusPill';
import SectionHeader from '../SectionHeader';

// On a narrower screen, the title needs the chevron's space.
const MIN_CHEVRON_WIDTH = 360;

const getDayStatus = (enrollment, dayIndex) =>
    ['done', 'missed'].find(status => enrollment?.[`${status}DayIndexes`].includes(dayIndex)) ?? 'pending';

const PlanDayRow = ({ planDay, startDate, enrollment, onOpenOptions }) => {
    const navigation = useNavigation();
    const { width } = useWindowDimensions();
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

    return (
        <ListRow
            title={workout.title}
            subtitle={formatWorkoutSummary(workout)}
            leading={<ExerciseThumbnail exerciseId={getCoverExerciseId(workout)} style={styles.thumbnail} />}
            trailing={
                status === 'pending' ? (
                    <View>
                        <AppText
                            variant="smallStrong"
                            color={isNext ? 'primary' : 'onSurfaceVariant'}
                            align="right"
                        >
                            {isNext ? 'Up next' : `Day ${planDay.day}`}
                        </AppText>
                        {Boolean(date) && (
                            <AppText variant="micro" color="onSurfaceMuted" align="right">
                                {formatCalendarDate(date, 'ddd D MMM')}
                            </AppText>
                        )}
                    </View>
                ) : (
                    <ItemStatusPill status={status} isSkipped={item?.isSkipped} />
                )
            }
            hasChevron={width >= MIN_CHEVRON_WIDTH}
            onPress={openDay}
        />
    );
};

/** One week of a plan: with the dates that `startDate` would give, or the state of a started `enrollment`. */
const PlanWeek = ({ week, days, ...rowProps }) => {
    const { startDate, enrollment } = rowProps;
    const weekStart = addDays(startDate, (week - 1) * 7);
    return (
        <View style={styles.week}>
            <SectionHeader
                title={`Week ${week}`}
                aside={!enrollment && formatDateRange(weekStart, addDays(weekStart, 6))}
            />
            <ListCard>
                {days.length === 0 && <ListRow title="Rest week" />}
                {days.map(planDay => (
                    <PlanDayRow key={planDay.day} planDay={planDay} {...rowProps} />
                ))}
            </ListCard>
        </View>
    );
};

const styles = StyleSheet.create({
    week: { gap: spacing.md },
    thumbnail: { width: 60, height: 46, marginLeft: -spacing.sm },
});

export default PlanWeek;
