import { estimateMinutes, shortenBlocks } from '@matside/domain/workouts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ExerciseMedia from '../../components/library/ExerciseMedia';
import { formatEquipment } from '../../components/library/filterOptions';
import VideoPlayer from '../../components/media/VideoPlayer';
import BlockList from '../../components/player/BlockList';
import TimeLimitCard from '../../components/player/TimeLimitCard';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useStartWorkout from '../../src/hooks/useStartWorkout';
import { selectWorkoutSession } from '../../src/store/player/selectors';
import { selectExercisesById, selectWorkoutById } from '../../src/store/training/selectors';
import { radii, spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { formatWorkoutSummary, getCoverExerciseId } from '../../src/utils/trainingFormat';

const listEquipment = (blocks, exercisesById) => [
    ...new Set(blocks.flatMap(block => exercisesById[block.exerciseId]?.equipment ?? [])),
];

const WorkoutPreview = ({ workout, scheduledItemId = null }) => {
    const startWorkout = useStartWorkout();
    const exercisesById = useSelector(selectExercisesById);
    const startedLog = useSelector(state => selectWorkoutSession(state)?.log);
    const isStarted = startedLog?.workoutId === workout.id && startedLog.scheduledItemId === scheduledItemId;
    const [minuteLimit, setMinuteLimit] = useState(isStarted ? startedLog.shortenedToMinutes : null);
    const getCategory = exerciseId => exercisesById[exerciseId]?.category;
    const blocks = minuteLimit ? shortenBlocks(workout.blocks, minuteLimit, getCategory) : workout.blocks;
    const estMinutes = estimateMinutes(blocks);
    const cover = <ExerciseMedia exerciseId={getCoverExerciseId(workout)} style={styles.media} />;
    const isResumable = isStarted && startedLog.shortenedToMinutes === minuteLimit;

    return (
        <>
            <ScreenScrollView>
                {workout.videoKey ? (
                    <VideoPlayer
                        mediaKey={workout.videoKey}
                        isFollowAlong
                        renderFallback={() => cover}
                        style={styles.video}
                    />
                ) : (
                    cover
                )}
                <View style={styles.titles}>
                    <AppText role="heading" variant="display">
                        {workout.title}
                    </AppText>
                    <AppText color="onSurfaceVariant">
                        {joinDetails(
                            formatWorkoutSummary({ blocks, estMinutes }),
                            formatEquipment(listEquipment(blocks, exercisesById)),
                        )}
                    </AppText>
                </View>
                <TimeLimitCard
                    fullMinutes={estimateMinutes(workout.blocks)}
                    estimatedMinutes={estMinutes}
                    value={minuteLimit}
                    onChange={setMinuteLimit}
                />
                <SectionHeader title="Exercises" />
                <BlockList blocks={blocks} />
            </ScreenScrollView>
            <ActionFooter>
                <Button
                    label={isResumable ? 'Resume workout' : 'Start workout'}
                    icon="play"
                    isFlexible
                    onPress={() =>
                        startWorkout({
                            workoutId: workout.id,
                            scheduledItemId,
                            shortenedToMinutes: minuteLimit,
                        })
                    }
                />
            </ActionFooter>
        </>
    );
};

const WorkoutPreviewScreen = ({ route: { params } }) => {
    const workout = useSelector(state => selectWorkoutById(state, params.workoutId));
    return (
        <Screen>
            <StackHeader title="Workout" />
            {workout ? (
                <WorkoutPreview workout={workout} scheduledItemId={params.scheduledItemId} />
            ) : (
                <ScreenScrollView>
                    <EmptyState
                        icon="barbell-outline"
                        title="This workout isn’t available"
                        message="It may have left your plan, or it hasn’t reached this phone yet."
                    />
                </ScreenScrollView>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    media: { height: 190, overflow: 'hidden', borderRadius: radii.card },
    video: { aspectRatio: 16 / 9, borderRadius: radii.card },
    titles: { gap: spacing.xs },
});

export default WorkoutPreviewScreen;
