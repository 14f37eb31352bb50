import { createContext, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../src/theme';
import { findDropIndex } from './sortableLayout';

export const ROW_GAP = spacing.md;

export const SortableContext = createContext(null);

/**
 * Holds the drag state of its SortableRow children, which may differ in height.
 * `autoScroll` is from useAutoScroll. `onMove(fromIndex, toIndex)` must keep its identity.
 */
const SortableList = ({ rowKeys, autoScroll, onMove, children }) => {
    const rowKeysRef = useRef(rowKeys);
    const heightsByKeyRef = useRef({});
    // `{ fromIndex, heights }` during a drag, and null otherwise.
    const drag = useSharedValue(null);
    const pointerDistance = useSharedValue(0);
    const { scrolledDistance } = autoScroll;

    const distance = useDerivedValue(() => pointerDistance.get() + scrolledDistance.get());
    const dropIndex = useDerivedValue(() =>
        drag.get() ? findDropIndex(drag.get().heights, drag.get().fromIndex, distance.get()) : -1,
    );

    // The rows stay shifted after a drop until they have rendered in the new order.
    const order = rowKeys.join();
    useLayoutEffect(() => {
        rowKeysRef.current = order.split(',');
        drag.set(null);
    }, [order, drag]);

    const context = useMemo(
        () => ({
            drag,
            distance,
            dropIndex,
            pointerDistance,
            pointerY: autoScroll.pointerY,
            setRowHeight: (rowKey, height) => {
                heightsByKeyRef.current[rowKey] = height + ROW_GAP;
            },
            startDrag: fromIndex => {
                autoScroll.start(pointerDistance);
                drag.set({ fromIndex, heights: rowKeysRef.current.map(key => heightsByKeyRef.current[key]) });
            },
            endDrag: (fromIndex, isDropped) => {
                autoScroll.stop();
                const heights = rowKeysRef.current.map(key => heightsByKeyRef.current[key]);
                const toIndex = findDropIndex(
                    heights,
                    fromIndex,
                    pointerDistance.get() + scrolledDistance.get(),
                );
                if (isDropped && toIndex !== fromIndex) {
                    onMove(fromIndex, toIndex);
                } else {
                    drag.set(null);
                }
            },
        }),
        [autoScroll, distance, drag, dropIndex, onMove, pointerDistance, scrolledDistance],
    );

    return (
        <SortableContext value={context}>
            <View role="list" style={styles.list}>
                {children}
            </View>
        </SortableContext>
    );
};

const styles = StyleSheet.create({
    list: { gap: ROW_GAP },
});

export default SortableList;
