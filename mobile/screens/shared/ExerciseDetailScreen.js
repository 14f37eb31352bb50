import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import { hasDemonstration } from '../../components/figure/sceneCache';
import ExerciseAlternatives from '../../components/library/ExerciseAlternatives';
import ExerciseBests from '../../components/library/ExerciseBests';
import ExerciseCoachActions from '../../components/library/ExerciseCoachActions';
import ExerciseGuide from '../../components/library/ExerciseGuide';
import ExerciseHistory from '../../components/library/ExerciseHistory';
import ExerciseMedia from '../../components/library/ExerciseMedia';
import { formatEquipment } from '../../components/library/filterOptions';
import OverlayHeader from '../../components/OverlayHeader';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { selectUser } from '../../src/store/account/selectors';
import { selectExerciseById } from '../../src/store/training/selectors';
import { sizes, spacing } from '../../src/theme';
import { capitalizeFirst } from '../../src/utils/format';

const MEDIA_HEIGHT_FRACTION = 0.4;
const MEDIA_PLACEHOLDER_HEIGHT = 160;

const MissingExercise = () => (
    <Screen>
        <StackHeader title="Exercise" />
        <ScreenScrollView>
            <EmptyState
                icon="barbell-outline"
                title="This exercise is no longer available"
                message="The sets that you logged with it are still in your history."
            />
        </ScreenScrollView>
    </Screen>
);

const ExerciseDetailScreen = ({ navigation, route }) => {
    const { exerciseId } = route.params;
    const exercise = useSelector(state => selectExerciseById(state, exerciseId));
    const user = useSelector(selectUser);
    const { top } = useSafeAreaInsets();
    const windowHeight = useWindowDimensions().height;
    const [isPastMedia, setIsPastMedia] = useState(false);
    if (!exercise) {
        return <MissingExercise />;
    }

    const isCoach = user.role === 'coach';
    const hasMedia = exercise.videoKey || hasDemonstration(exercise.demonstrationKey);
    const mediaHeight = hasMedia ? windowHeight * MEDIA_HEIGHT_FRACTION : MEDIA_PLACEHOLDER_HEIGHT;
    const handleScroll = ({ nativeEvent }) =>
        setIsPastMedia(nativeEvent.contentOffset.y > mediaHeight - sizes.control);

    return (
        <Screen isFullBleed>
            <OverlayHeader title={exercise.name} isSolid={isPastMedia} />
            <ScreenScrollView onScroll={handleScroll} scrollEventThrottle={50} contentStyle={styles.content}>
                <ExerciseMedia
                    hidesSteps
                    exerciseId={exerciseId}
                    isOffScreen={isPastMedia}
                    style={[styles.media, { height: top + mediaHeight, paddingTop: top }]}
                />
                <AppText role="heading" variant="display">
                    {exercise.name}
                </AppText>
                <Row isWrapping gap={6}>
                    <Pill label={capitalizeFirst(exercise.category)} tone="primary" />
                    <Pill label={formatEquipment(exercise.equipment)} />
                    {exercise.isArchived && <Pill label="Archived" tone="warning" />}
                </Row>
                {!isCoach && <ExerciseBests exerciseId={exerciseId} />}
                <ExerciseGuide exercise={exercise} />
                <ExerciseAlternatives
                    exercise={exercise}
                    onSelect={({ id }) => navigation.push('ExerciseDetail', { exerciseId: id })}
                />
                {!isCoach && <ExerciseHistory exerciseId={exerciseId} />}
                {exercise.isBuiltIn && (
                    <AppText variant="small" color="onSurfaceMuted" align="center">
                        General guidance only. Stop if something hurts.
                    </AppText>
                )}
            </ScreenScrollView>
            {isCoach && (
                <ExerciseCoachActions exerciseId={exerciseId} isOwner={exercise.ownerCoachId === user.id} />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { paddingTop: 0 },
    media: { marginHorizontal: -spacing.lg, marginBottom: spacing.xs, borderRadius: 0 },
});

export default ExerciseDetailScreen;
