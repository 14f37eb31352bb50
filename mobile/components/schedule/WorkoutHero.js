import { getWeekNumber } from '@matside/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import useStartWorkout from '../../src/hooks/useStartWorkout';
import { selectToday } from '../../src/store/environment';
import { selectEnrollmentById, selectWorkoutById } from '../../src/store/training/selectors';
import { sizes, spacing, useThemedStyles } from '../../src/theme';
import { formatCount, formatDay, joinDetails } from '../../src/utils/format';
import { countExercises } from '../../src/utils/trainingFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import IconButton from '../IconButton';
import PendingPill from '../PendingPill';
import Pill from '../Pill';
import { MINUTE_LIMITS } from '../player/TimeLimitCard';
import Row from '../Row';
import Touchable from '../Touchable';
import WorkoutFigure from './WorkoutFigure';

/** The next workout of a day. */
const WorkoutHero = ({ item, onOpenOptions }) => {
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const startWorkout = useStartWorkout();
    const isLargeText = useIsLargeText();
    const today = useSelector(selectToday);
    const workout = useSelector(state => selectWorkoutById(state, item.refId));
    const planTitle = useSelector(state => selectEnrollmentById(state, item.enrollmentId)?.planTitle);
    const workoutParams = { workoutId: item.refId, scheduledItemId: item.id };
    const openPreview = () => navigation.navigate('WorkoutPreview', workoutParams);

    return (
        <HeroCard style={styles.card}>
            <View style={styles.body}>
                {!isLargeText && <WorkoutFigure workout={workout} style={styles.figure} />}
                <Touchable onPress={openPreview} style={[styles.details, isLargeText && styles.wideDetails]}>
                    <AppText variant="overline" color="onHeroMuted">
                        {formatDay(item.date, today)} at {item.time}
                    </AppText>
                    <View>
                        <AppText variant="title" color="onHero" numberOfLines={3}>
                            {item.title}
                        </AppText>
                        <AppText variant="small" color="onHeroMuted" numberOfLines={2}>
                            {joinDetails(planTitle, `Week ${getWeekNumber(item.dayIndex)}`)}
                        </AppText>
                    </View>
                    {workout && (
                        <Row isWrapping gap={6}>
                            <Pill tone="hero" icon="time-outline" label={`${workout.estMinutes} min`} />
                            <Pill tone="hero" label={formatCount(countExercises(workout), 'exercise')} />
                            <PendingPill recordId={item.id} />
                        </Row>
                    )}
                </Touchable>
                <Button
                    label="Start workout"
                    icon="play"
                    variant="hero"
                    isCompact
                    onPress={() => startWorkout(workoutParams)}
                    style={styles.start}
                />
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`Options for ${item.title}`}
                    color="onHero"
                    onPress={onOpenOptions}
                    style={styles.options}
                />
            </View>
            {workout?.estMinutes > MINUTE_LIMITS[0] && (
                <Touchable onPress={openPreview} style={styles.shortcut}>
                    <AppIcon name="timer-outline" size={18} color="onHero" />
                    <AppText variant="smallStrong" color="onHero" style={styles.shortcutLabel}>
                        Short on time? Trim it to fit
                    </AppText>
                    <AppIcon name="chevron-forward" size={18} color="onHeroMuted" />
                </Touchable>
            )}
        </HeroCard>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { padding: 0 },
        body: { minHeight: 204, justifyContent: 'space-between', gap: spacing.lg, padding: spacing.lg },
        details: { width: '58%', gap: spacing.sm, paddingTop: spacing.xs },
        wideDetails: { width: '90%' },
        figure: { position: 'absolute', right: spacing.md, bottom: spacing.lg, width: '37%', height: 156 },
        start: { alignSelf: 'flex-start' },
        options: { position: 'absolute', top: spacing.xs, right: spacing.xs },
        shortcut: {
            minHeight: sizes.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.sm,
            backgroundColor: colors.heroShade,
        },
        shortcutLabel: { flex: 1 },
    });

export default WorkoutHero;
