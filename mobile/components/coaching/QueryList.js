import { StyleSheet, View } from 'react-native';
import useRefresh from '../../src/hooks/useRefresh';
import { spacing } from '../../src/theme';
import EmptyState from '../EmptyState';
import PageLoader from '../PageLoader';
import QueryContent from '../QueryContent';
import ScreenList from '../ScreenList';
import CardSegment from './CardSegment';
import QueryOfflineBanner from './QueryOfflineBanner';

const listItems = ({ currentData, error }) => {
    if (!currentData || (error && !error.isRetryable)) {
        return [];
    }
    return currentData.pages ? currentData.pages.flatMap(page => page.items) : currentData;
};

/**
 * A virtualized screen body for a query of an array, or an infinite query of pages, with all its states.
 * The rows share one card, unless each is a card itself (`hasCardRows`). `emptyState` is EmptyState props.
 */
const QueryList = ({ query, header, emptyState, hasCardRows, renderRow, ...listProps }) => {
    const refresh = useRefresh(query.refetch);
    const items = listItems(query);

    const renderListRow = ({ item, index }) =>
        hasCardRows ? (
            <View style={styles.spaced}>{renderRow(item)}</View>
        ) : (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                {renderRow(item)}
            </CardSegment>
        );

    return (
        <ScreenList
            data={items}
            renderItem={renderListRow}
            refresh={refresh}
            contentStyle={styles.content}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            ListHeaderComponent={
                <>
                    <QueryOfflineBanner query={query} />
                    {header}
                </>
            }
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={
                <View>
                    <QueryContent query={query}>{() => <EmptyState {...emptyState} />}</QueryContent>
                </View>
            }
            ListFooterComponent={
                <PageLoader
                    isLoading={query.isFetchingNextPage}
                    errorMessage={query.isFetchNextPageError && 'We couldn’t load more.'}
                    onRetry={() => query.fetchNextPage()}
                />
            }
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({
    content: { gap: 0, paddingTop: 0 },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    spaced: { paddingBottom: spacing.md },
});

export default QueryList;
