import { DAY_NUMBERS } from '@matside/domain/planEditing';
import { getDayIndex } from '@matside/domain/schedule';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import PlanCell from './PlanCell';

// In a narrower window, seven touch targets fit only without the column of week numbers and the gutter.
const MIN_WIDTH_FOR_WEEK_COLUMN = 375;

const HEADING_PROPS = {
    variant: 'microStrong',
    color: 'onSurfaceMuted',
    align: 'center',
    maxFontSizeMultiplier: 1.1,
};

export const formatPlanDay = ({ week, day }) => `Week ${week}, day ${day}`;

/** The days of `weeks`, one row each. `getMark(dayIndex)` returns the mark of a day's workout. */
const PlanGrid = ({ weeks, selectedDayIndex, lockedDayIndexes, getMark, onSelect }) => {
    const hasWeekColumn = useWindowDimensions().width >= MIN_WIDTH_FOR_WEEK_COLUMN;

    const renderCell = planDay => {
        const dayIndex = getDayIndex(planDay);
        return (
            <PlanCell
                key={planDay.day}
                dayIndex={dayIndex}
                name={formatPlanDay(planDay)}
                mark={getMark(dayIndex)}
                isSelected={dayIndex === selectedDayIndex}
                isLocked={lockedDayIndexes.includes(dayIndex)}
                onSelect={onSelect}
            />
        );
    };

    // Keyed by position, so that another page updates the mounted cells.
    const renderWeek = (week, rowIndex) => (
        <View key={rowIndex} style={hasWeekColumn && styles.weekWithColumn}>
            {hasWeekColumn ? (
                <AppText aria-hidden {...HEADING_PROPS} variant="smallStrong" style={styles.weekNumber}>
                    {week}
                </AppText>
            ) : (
                <AppText
                    aria-hidden
                    {...HEADING_PROPS}
                    align="left"
                    color="onSurface"
                    style={styles.weekCaption}
                >
                    {`Week ${week}`}
                </AppText>
            )}
            <Row gap={0} style={hasWeekColumn && styles.column}>
                {DAY_NUMBERS.map(day => renderCell({ week, day }))}
            </Row>
        </View>
    );

    return (
        <Card
            isFlush
            role="radiogroup"
            aria-label="Plan days"
            style={hasWeekColumn ? styles.card : styles.wideCard}
        >
            <Row aria-hidden gap={0} style={styles.headings}>
                {hasWeekColumn && (
                    <AppText {...HEADING_PROPS} style={styles.weekNumber}>
                        Wk
                    </AppText>
                )}
                {DAY_NUMBERS.map(day => (
                    <AppText key={day} {...HEADING_PROPS} numberOfLines={1} style={styles.column}>
                        {`Day ${day}`}
                    </AppText>
                ))}
            </Row>
            {weeks.map(renderWeek)}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: spacing.xs },
    wideCard: {
        marginHorizontal: -spacing.lg,
        padding: spacing.xs,
        borderRadius: 0,
        borderLeftWidth: 0,
        borderRightWidth: 0,
    },
    headings: { paddingVertical: 6 },
    weekWithColumn: { flexDirection: 'row', alignItems: 'center' },
    weekNumber: { width: 24 },
    weekCaption: { paddingTop: spacing.xxs, paddingLeft: spacing.sm },
    column: { flex: 1 },
});

export default PlanGrid;
