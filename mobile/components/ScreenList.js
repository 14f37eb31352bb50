import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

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
