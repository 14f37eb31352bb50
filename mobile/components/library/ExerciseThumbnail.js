import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectExerciseById } from '../../src/store/training/selectors';
import { radii } from '../../src/theme';
import AppIcon from '../AppIcon';
import Figure from '../figure/Figure';
import FigureImage, { hasFigureImage } from '../figure/FigureImage';
import CategoryGradient from './CategoryGradient';

const CATEGORY_ICONS = {
    strength: { name: 'barbell-outline', color: 'primary' },
    cardio: { name: 'pulse-outline', color: 'streak' },
    core: { name: 'body-outline', color: 'accent' },
};
const VIDEO_ICON = { name: 'play-circle' };
const MAX_ICON_SIZE = 44;

/**
 * A still frame of the exercise, or an icon when it has no demonstration or is unknown.
 * `isCover` draws the frame as vectors, for a size at which its image would blur.
 */
const ExerciseThumbnail = ({ exerciseId, isCover, style, figureStyle }) => {
    const exercise = useSelector(state => selectExerciseById(state, exerciseId));
    const thumbnailStyle = StyleSheet.flatten([styles.thumbnail, style]);
    const StillFigure = isCover ? Figure : FigureImage;
    return (
        <View aria-hidden style={thumbnailStyle}>
            <CategoryGradient category={exercise?.category} />
            {hasFigureImage(exercise?.demonstrationKey) ? (
                <StillFigure
                    demonstrationKey={exercise.demonstrationKey}
                    style={[styles.figure, figureStyle]}
                />
            ) : (
                <AppIcon
                    {...CATEGORY_ICONS[exercise?.category ?? 'strength']}
                    {...(exercise?.videoKey && VIDEO_ICON)}
                    size={
                        thumbnailStyle.height < 2 * MAX_ICON_SIZE ? thumbnailStyle.height / 2 : MAX_ICON_SIZE
                    }
                    style={styles.icon}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    thumbnail: {
        width: 56,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.thumbnail,
    },
    figure: { position: 'absolute', top: '6%', right: '8%', bottom: '8%', left: '8%' },
    icon: { position: 'absolute' },
});

export default ExerciseThumbnail;
