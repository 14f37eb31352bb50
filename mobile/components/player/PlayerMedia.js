import { useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBlock } from '../../src/store/player/selectors';
import { radii } from '../../src/theme';
import ExerciseMedia from '../library/ExerciseMedia';
import VideoPlayer from '../media/VideoPlayer';

// What the rest of the screen needs, so that the active set or the clock shows without scrolling.
const RESERVED_HEIGHTS = { sets: 440, intervals: 470 };
// Large text makes only part of that content taller.
const MAX_RESERVE_SCALE = 1.4;
const HEIGHT_SHARES = { sets: 0.55, intervals: 0.46 };
const MIN_HEIGHTS = { sets: 116, intervals: 88 };

/** The demonstration of the current exercise or, with `videoKey`, the workout's follow-along video. */
const PlayerMedia = ({ videoKey, isInterval, isOffScreen }) => {
    // A new block shows its sets first.
    const exerciseId = useDeferredValue(useSelector(state => selectBlock(state).exerciseId));
    const layout = isInterval ? 'intervals' : 'sets';
    const { height: windowHeight, fontScale } = useWindowDimensions();
    const freeHeight = windowHeight - RESERVED_HEIGHTS[layout] * Math.min(fontScale, MAX_RESERVE_SCALE);
    const height = Math.max(MIN_HEIGHTS[layout], freeHeight * HEIGHT_SHARES[layout]);
    return videoKey ? (
        <VideoPlayer mediaKey={videoKey} isFollowAlong style={[styles.media, styles.video]} />
    ) : (
        <ExerciseMedia exerciseId={exerciseId} isOffScreen={isOffScreen} style={[styles.media, { height }]} />
    );
};

const styles = StyleSheet.create({
    media: { overflow: 'hidden', borderRadius: radii.card },
    video: { aspectRatio: 16 / 9 },
});

export default PlayerMedia;
