import { addDays, listDates } from '@matside/domain/dates';
import { HABIT_HISTORY_DAY_COUNT } from '@matside/domain/habits';
import { findCurrentRun, isDateInRun } from '@matside/domain/streaks';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import Row from '../Row';

const COLUMN_COUNT = HABIT_HISTORY_DAY_COUNT / 2;

/** One square for each of the last 28 days. The current run is solid, and earlier met days are lighter. */
const StreakGrid = ({ runs, today }) => {
    const styles = useThemedStyles(createStyles);
    const dates = listDates(addDays(today, 1 - HABIT_HISTORY_DAY_COUNT), HABIT_HISTORY_DAY_COUNT);
    const rows = [dates.slice(0, COLUMN_COUNT), dates.slice(COLUMN_COUNT)];
    const currentRun = findCurrentRun(runs, today);
    const findRun = date => runs.find(run => isDateInRun(run, date));

    const getCellStyle = date => {
        const run = findRun(date);
        if (run) {
            return run === currentRun ? styles.currentRunCell : styles.earlierRunCell;
        }
        return date === today ? styles.todayCell : styles.unmetCell;
    };

    const label = `Met on ${dates.filter(findRun).length} of the last ${dates.length} days`;
    return (
        <View accessible role="img" aria-label={label} style={styles.grid}>
            <Row gap={spacing.xs}>
                {rows[0].map(date => (
                    <AppText
                        key={date}
                        variant="microStrong"
                        color="onSurfaceMuted"
                        align="center"
                        maxFontSizeMultiplier={1.2}
                        style={styles.column}
                    >
                        {formatCalendarDate(date, 'dd')[0]}
                    </AppText>
                ))}
            </Row>
            {rows.map(rowDates => (
                <Row key={rowDates[0]} gap={spacing.xs}>
                    {rowDates.map(date => (
                        <View key={date} style={styles.column}>
                            <View style={[styles.cell, getCellStyle(date)]} />
                        </View>
                    ))}
                </Row>
            ))}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        grid: { gap: spacing.xs },
        column: { flex: 1 },
        cell: { aspectRatio: 1, borderRadius: 6 },
        currentRunCell: { backgroundColor: colors.primary },
        earlierRunCell: { backgroundColor: colors.primary, opacity: 0.4 },
        unmetCell: { backgroundColor: colors.surfaceMuted },
        todayCell: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary },
    });

export default memo(StreakGrid);
