import { useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, sizes, useThemedStyles } from '../../src/theme';
import AppIcon from '../AppIcon';
import { getRowShift } from './sortableLayout';
import { ROW_GAP, SortableContext } from './SortableList';

const SHIFT_TIMING = { duration: 160 };

// Below the distance at which the scroll view starts to scroll.
const ACTIVATION_DISTANCE = 2;

/**
 * A row of a SortableList. `renderContent(handle)` places the drag handle, which screen readers skip:
 * the content offers accessibility actions instead.
 */
const SortableRow = ({ rowKey, index, heading, isJoinedToNext, renderContent }) => {
    const styles = useThemedStyles(createStyles);
    const { drag, distance, dropIndex, pointerDistance, pointerY, setRowHeight, startDrag, endDrag } =
        useContext(SortableContext);

    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .minDistance(ACTIVATION_DISTANCE)
                .onStart(() => {
                    pointerDistance.set(0);
                    scheduleOnRN(startDrag, index);
                })
                .onUpdate(event => {
                    pointerDistance.set(event.translationY);
                    pointerY.set(event.absoluteY);
                })
                .onEnd((_event, isDropped) => scheduleOnRN(endDrag, index, isDropped)),
        [endDrag, index, pointerDistance, pointerY, startDrag],
    );

    const isDragged = useDerivedValue(() => drag.get()?.fromIndex === index);
    const shift = useDerivedValue(() => {
        const state = drag.get();
        return state && dropIndex.get() >= 0
            ? withTiming(getRowShift(state.heights, index, state.fromIndex, dropIndex.get()), SHIFT_TIMING)
            : 0;
    });

    const rowStyle = useAnimatedStyle(() => ({
        zIndex: isDragged.get() ? 1 : 0,
        transform: [{ translateY: shift.get() }],
    }));
    const slotStyle = useAnimatedStyle(() => ({ opacity: isDragged.get() ? 1 : 0 }));
    const contentStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: isDragged.get() ? distance.get() - shift.get() : 0 },
            { rotate: isDragged.get() ? '-1deg' : '0deg' },
        ],
    }));

    const handle = (
        <GestureDetector gesture={gesture}>
            <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
                <AppIcon name="reorder-three-outline" color="onSurfaceVariant" />
            </View>
        </GestureDetector>
    );

    return (
        <Animated.View
            role="listitem"
            onLayout={({ nativeEvent }) => setRowHeight(rowKey, nativeEvent.layout.height)}
            style={rowStyle}
        >
            {heading}
            {isJoinedToNext && <View style={styles.joint} />}
            <View>
                <Animated.View style={[styles.cover, styles.slot, slotStyle]} />
                <Animated.View style={contentStyle}>
                    <Animated.View style={[styles.cover, styles.shadow, slotStyle]} />
                    {renderContent(handle)}
                </Animated.View>
            </View>
        </Animated.View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        handle: {
            width: sizes.touchTarget,
            alignSelf: 'stretch',
            alignItems: 'center',
            justifyContent: 'center',
        },
        cover: { position: 'absolute', inset: 0, borderRadius: radii.card },
        slot: {
            borderWidth: 1.5,
            borderStyle: 'dashed',
            borderColor: colors.primary,
            backgroundColor: colors.primarySoft,
        },
        shadow: { boxShadow: `0 0 0 1.5px ${colors.primary}, 0 8px 20px rgba(22, 20, 31, 0.22)` },
        joint: {
            position: 'absolute',
            left: 40,
            bottom: -ROW_GAP,
            width: 4,
            height: ROW_GAP,
            backgroundColor: colors.accent,
        },
    });

export default SortableRow;
