import { PLAN_WEEKS_RANGE } from '@matside/domain/library';
import { clearWeek, copyWeek } from '@matside/domain/planEditing';
import useSnackbar from '../../src/hooks/useSnackbar';
import ActionSheet from '../ActionSheet';

/** Copies or clears `week` of a plan form. Each change can be undone. */
const WeekMenu = ({ form, week, lockedDayIndexes, onClose }) => {
    const showSnackbar = useSnackbar();
    const { weeks, days } = form.values;
    const laterWeeks = Array.from({ length: weeks - week }, (_, index) => week + 1 + index);
    const isFollowedBySeveral = laterWeeks.length > 1;

    const setSchedule = schedule => {
        form.setValue('weeks', schedule.weeks);
        form.setValue('days', schedule.days);
    };

    const applyChange = (message, changes) => {
        setSchedule({ weeks, ...changes });
        showSnackbar(message, { label: 'Undo', onPress: () => setSchedule({ weeks, days }) });
    };

    const createCopyAction = (label, icon, targetWeeks, description) => ({
        label,
        icon,
        description,
        onPress: () =>
            applyChange(`Week ${week} copied`, {
                weeks: Math.max(weeks, ...targetWeeks),
                days: copyWeek(days, week, targetWeeks, lockedDayIndexes),
            }),
    });

    return (
        <ActionSheet
            title={`Week ${week}`}
            onClose={onClose}
            actions={[
                week < weeks &&
                    createCopyAction(
                        'Copy to the next week',
                        'arrow-down',
                        [week + 1],
                        `Replaces week ${week + 1}`,
                    ),
                isFollowedBySeveral &&
                    createCopyAction(
                        'Copy to all later weeks',
                        'layers-outline',
                        laterWeeks,
                        `Replaces weeks ${week + 1} to ${weeks}`,
                    ),
                weeks < PLAN_WEEKS_RANGE.max &&
                    createCopyAction('Copy to a new week', 'add', [weeks + 1], `Adds week ${weeks + 1}`),
                {
                    label: 'Clear this week',
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () =>
                        applyChange(`Week ${week} cleared`, {
                            days: clearWeek(days, week, lockedDayIndexes),
                        }),
                },
            ]}
        />
    );
};

export default WeekMenu;
