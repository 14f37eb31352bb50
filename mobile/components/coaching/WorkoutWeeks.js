import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../src/theme';
import { groupWorkoutsByWeek } from '../../src/utils/planWeeks';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';

const SHOWN_WEEK_COUNT = 3;

const MARKS = {
    done: { fill: 'success', icon: 'checkmark', color: 'surface' },
    missed: { fill: 'dangerSoft', icon: 'close', color: 'danger' },
    pending: { fill: 'surfaceMuted' },
};

const describeWeek = ({ number, workouts }) => {
    const countWorkouts = status => workouts.filter(workout => workout.status === status).length;
    return `Week ${number}: ${countWorkouts('done')} done, ${countWorkouts('missed')} missed, ${countWorkouts('pending')} to go`;
};

/** One mark per workout, for the current week of a started plan and the weeks before it. */
const WorkoutWeeks = ({ enrollment }) => {
    const { colors } = useAppTheme();
    const { weeks, currentWeekNumber } = groupWorkoutsByWeek(enrollment);
    const currentIndex = weeks.findIndex(week => week.number === currentWeekNumber);
    const firstIndex = Math.max(0, currentIndex + 1 - SHOWN_WEEK_COUNT);

    const renderMark = ({ dayIndex, status }) => {
        const { fill, icon, color } = MARKS[status];
        return (
            <View key={dayIndex} style={[styles.mark, { backgroundColor: colors[fill] }]}>
                {icon && <AppIcon name={icon} size={14} color={color} />}
            </View>
        );
    };

    return (
        <Row gap={10}>
            {weeks.slice(firstIndex, firstIndex + SHOWN_WEEK_COUNT).map(week => (
                <View
                    key={week.number}
                    accessible
                    role="img"
                    aria-label={describeWeek(week)}
                    style={styles.week}
                >
                    <Row gap={3}>{week.workouts.map(renderMark)}</Row>
                    <AppText variant="microStrong" color="onSurfaceMuted">
                        Week {week.number}
                    </AppText>
                </View>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    week: { flex: 1, gap: spacing.sm },
    mark: { flex: 1, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});

export default WorkoutWeeks;
