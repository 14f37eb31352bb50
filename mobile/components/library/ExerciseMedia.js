import { listInstructionSteps } from '@matside/domain/librarySearch';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectExerciseById } from '../../src/store/training/selectors';
import { radii } from '../../src/theme';
import { hasDemonstration } from '../figure/sceneCache';
import VideoPlayer from '../media/VideoPlayer';
import CategoryGradient from './CategoryGradient';
import DemonstrationPlayer from './DemonstrationPlayer';
import MediaFallback from './MediaFallback';

/**
 * The coach's video or else the looping figure; without either, the instructions.
 * `hidesSteps` is for a screen that lists the instructions itself.
 */
const ExerciseMedia = ({ exerciseId, isOffScreen, hidesSteps, style }) => {
    const exercise = useSelector(state => selectExerciseById(state, exerciseId));
    const steps = exercise && !hidesSteps ? listInstructionSteps(exercise) : [];

    const renderContent = () => {
        if (exercise?.videoKey) {
            const { videoKey } = exercise;
            return (
                <VideoPlayer
                    key={videoKey}
                    mediaKey={videoKey}
                    isOffScreen={isOffScreen}
                    renderFallback={retry => <MediaFallback hasVideo steps={steps} onRetry={retry} />}
                    style={styles.content}
                />
            );
        }
        return hasDemonstration(exercise?.demonstrationKey) ? (
            <DemonstrationPlayer exercise={exercise} isOffScreen={isOffScreen} />
        ) : (
            <MediaFallback steps={steps} />
        );
    };

    return (
        <View style={[styles.frame, style]}>
            <CategoryGradient category={exercise?.category} />
            <View style={styles.content}>{renderContent()}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { height: 220, overflow: 'hidden', borderRadius: radii.card },
    content: { flex: 1 },
});

export default ExerciseMedia;
