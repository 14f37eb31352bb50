import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectExerciseById } from '../../src/store/training/selectors';
import { radii } from '../../src/theme';
import AppIcon from '../AppIcon';
import Figure from '../figure/Figure';
import { hasDemonstration } from '../figure/sceneCache';
import CategoryGradient from './CategoryGradient';

const CATEGORY_ICONS = {
    strength: { name: 'barbell-outline', color: 'primary' },
    cardio: { name: 'pulse-outline', color: 'streak' },
    core: { name: 'body-outline', color: 'accent' },
};
const VIDEO_ICON = { name: 'play-circle' };
const MAX_ICON_SIZE = 44;

/** Draws after the text around it, so that a list answers input first. It hides while it is out of date. */
const DeferredFigure = ({ demonstrationKey, style }) => {
    const drawnKey = useDeferredValue(demonstrationKey, null);
    return (
        <View style={[styles.figure, style, drawnKey !== demonstrationKey && styles.hidden]}>
            <Figure demonstrationKey={drawnKey} style={StyleSheet.absoluteFill} />
        </View>
    );
};

/** A still frame of the exercise, or an icon when it has no demonstration or is unknown. */
const ExerciseThumbnail = ({ exerciseId, style, figureStyle }) => {
    const exercise = useSelector(state => selectExerciseById(state, exerciseId));
    const thumbnailStyle = StyleSheet.flatten([styles.thumbnail, style]);
    return (
        <View aria-hidden style={thumbnailStyle}>
            <CategoryGradient category={exercise?.category} />
            {hasDemonstration(exercise?.demonstrationKey) ? (
                <DeferredFigure demonstrationKey={exercise.demonstrationKey} style={figureStyle} />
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
    hidden: { opacity: 0 },
    icon: { position: 'absolute' },
});

export default ExerciseThumbnail;
