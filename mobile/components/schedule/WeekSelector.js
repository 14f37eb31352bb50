import { addDays, getWeekStart, listDates } from '@matside/domain/dates';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import useWeekHistory from '../../src/hooks/useWeekHistory';
import { selectToday } from '../../src/store/environment';
import { selectStatusesByDate } from '../../src/store/training/planSelectors';
import { spacing } from '../../src/theme';
import DayCell from './DayCell';

const PAST_WEEK_COUNT = 4;
const FUTURE_WEEK_COUNT = 4;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

const listWeekStarts = today =>
    Array.from({ length: PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT }, (_, index) =>
        addDays(getWeekStart(today), (index - PAST_WEEK_COUNT) * 7),
    );

/** The days of a week with their status. A swipe shows the weeks before and after. */
const WeekSelector = ({ value, onChange }) => {
    const today = useSelector(selectToday);
    const statusesByDate = useSelector(selectStatusesByDate);
    const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
    const [visibleWeekStart, setVisibleWeekStart] = useState(getWeekStart(value));
    const weekStarts = listWeekStarts(today);
    useWeekHistory(visibleWeekStart);

    // FlatList does not accept a changing handler.
    const handleViewableChange = useCallback(({ viewableItems: [page] }) => {
        if (page) {
            setVisibleWeekStart(page.item);
        }
    }, []);

    const renderWeek = ({ item: weekStart }) => (
        <View style={[styles.week, { width: pageWidth }]}>
            {listDates(weekStart, 7).map(date => (
                <DayCell
                    key={date}
                    date={date}
                    status={statusesByDate[date]}
                    isToday={date === today}
                    isSelected={date === value}
                    onSelect={onChange}
                />
            ))}
        </View>
    );

    // The key remounts the list on the selected week when the page width or that week changes.
    return (
        <View
            style={styles.container}
            onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
        >
            <FlatList
                key={`${pageWidth}/${getWeekStart(value)}`}
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                data={weekStarts}
                keyExtractor={weekStart => weekStart}
                renderItem={renderWeek}
                getItemLayout={(_, index) => ({ length: pageWidth, offset: pageWidth * index, index })}
                initialScrollIndex={Math.max(0, weekStarts.indexOf(getWeekStart(value)))}
                initialNumToRender={1}
                windowSize={2}
                viewabilityConfig={VIEWABILITY_CONFIG}
                onViewableItemsChanged={handleViewableChange}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { marginHorizontal: -spacing.lg },
    week: { flexDirection: 'row', paddingHorizontal: spacing.md },
});

export default WeekSelector;
