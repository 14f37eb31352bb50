import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionSheet from '../../components/ActionSheet';
import AppText from '../../components/AppText';
import BadgeIcon from '../../components/badges/BadgeIcon';
import LogComments from '../../components/comments/LogComments';
import EffortCard from '../../components/history/EffortCard';
import LogPills from '../../components/history/LogPills';
import LogSetList from '../../components/history/LogSetList';
import MissingLog from '../../components/history/MissingLog';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import StatRow from '../../components/StatRow';
import useConfirmation from '../../src/hooks/useConfirmation';
import useSnackbar from '../../src/hooks/useSnackbar';
import useStoredLog from '../../src/hooks/useStoredLog';
import { selectUnits } from '../../src/store/account/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { removeLog } from '../../src/store/training/logActions';
import { selectLogBadges } from '../../src/store/training/logSelectors';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { formatDay, formatTimeOfDay } from '../../src/utils/format';
import { describeBest, listLogStats } from '../../src/utils/logFormat';

const BestList = ({ badges, units }) => (
    <ListCard>
        {badges.map(badge => {
            const { headline, detail } = describeBest(badge, units);
            return (
                <ListRow
                    key={badge.refId}
                    title={headline}
                    subtitle={detail}
                    leading={<BadgeIcon kind="personalBest" size={40} />}
                />
            );
        })}
    </ListCard>
);

/** Shows the log `logId`. `hasCommentsFirst` is for a user who comes from a comment's notification. */
const LogDetailScreen = ({ navigation, route: { params } }) => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const badges = useSelector(state => selectLogBadges(state, params.logId));
    const { log, status, reload } = useStoredLog(params.logId);
    const workout = useSelector(state => selectWorkoutById(state, log?.workoutId));
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    if (!log) {
        return <MissingLog logId={params.logId} status={status} onRetry={reload} />;
    }

    const confirmRemoval = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Delete this workout?',
            message: 'Its sets go too, and your personal bests are worked out again without it.',
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.goBack();
            dispatch(removeLog(log)).then(
                () => showSnackbar('Workout deleted'),
                () => showSnackbar('We couldn’t delete that. Try again.'),
            );
        }
    };

    const comments = <LogComments logId={log.id} />;
    const actions = [
        workout && {
            label: 'Do it again',
            description: 'As an extra workout, outside your plan',
            icon: 'repeat',
            onPress: () => navigation.navigate('WorkoutPreview', { workoutId: workout.id }),
        },
        {
            label: 'Edit workout',
            description: 'Change its date, sets or notes',
            icon: 'create-outline',
            onPress: () => navigation.navigate('LogForm', { logId: log.id }),
        },
        { label: 'Delete workout', icon: 'trash-outline', isDestructive: true, onPress: confirmRemoval },
    ];

    return (
        <Screen>
            <StackHeader
                title="Workout"
                trailing={
                    <IconButton
                        icon="ellipsis-horizontal"
                        label="Edit or delete"
                        onPress={() => setIsMenuOpen(true)}
                    />
                }
            />
            <ScreenScrollView>
                <View style={styles.titles}>
                    <AppText role="heading" variant="display">
                        {log.title}
                    </AppText>
                    <AppText color="onSurfaceVariant">
                        {`${formatDay(log.date, today)} at ${formatTimeOfDay(log.startedAt, timezone)}`}
                    </AppText>
                </View>
                <LogPills log={log} />
                <StatRow stats={listLogStats(log, units)} />
                {params.hasCommentsFirst && comments}
                {badges.length > 0 && <BestList badges={badges} units={units} />}
                <EffortCard log={log} />
                {log.sets.length > 0 && <SectionHeader title="Sets" />}
                <LogSetList log={log} units={units} />
                {!params.hasCommentsFirst && comments}
            </ScreenScrollView>
            {isMenuOpen && (
                <ActionSheet title={log.title} actions={actions} onClose={() => setIsMenuOpen(false)} />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    titles: { gap: spacing.xs },
});

export default LogDetailScreen;
