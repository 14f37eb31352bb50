import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

// In screen heights: two above the viewport and two below it. The default keeps 21 mounted.
const WINDOW_SIZE = 5;

/** A virtualized screen body, spaced like ScreenScrollView. `refresh` is from useRefresh. */
const ScreenList = ({
    ref,
    refresh,
    contentStyle,
    ListHeaderComponentStyle,
    ListFooterComponentStyle,
    ...listProps
}) => {
    const listRef = useRef(null);
    const { contentContainerStyle, ...scrollProps } = useScrollContentProps(contentStyle, refresh);

    useImperativeHandle(ref, () => listRef.current);
    useScrollToTop(listRef);

    // The gap must be inside the cells: FlatList mounts every item when its render window ends between two.
    const { gap, ...containerStyle } = StyleSheet.flatten(contentContainerStyle);
    const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);
    const hasBody = listProps.data.length > 0 || Boolean(listProps.ListEmptyComponent);

    return (
        <FlatList
            ref={listRef}
            windowSize={WINDOW_SIZE}
            contentContainerStyle={containerStyle}
            ItemSeparatorComponent={gap > 0 ? renderSeparator : undefined}
            ListHeaderComponentStyle={[{ marginBottom: gap }, ListHeaderComponentStyle]}
            ListFooterComponentStyle={[hasBody && { marginTop: gap }, ListFooterComponentStyle]}
            {...scrollProps}
            {...listProps}
        />
    );
};

export default ScreenList;
