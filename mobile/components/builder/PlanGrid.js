import { DAY_NUMBERS } from '@matside/domain/planEditing';
import { getDayIndex } from '@matside/domain/schedule';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import PlanCell, { CELL_GAP } from './PlanCell';

const HEADING_PROPS = {
    variant: 'microStrong',
    color: 'onSurfaceMuted',
    align: 'center',
    maxFontSizeMultiplier: 1.1,
};

export const formatPlanDay = ({ week, day }) => `Week ${week}, day ${day}`;

/** The days of `weeks`, one row each. `getMark(dayIndex)` returns the mark of a day's workout. */
const PlanGrid = ({ weeks, selectedDayIndex, lockedDayIndexes, getMark, onSelect }) => (
    <Card role="radiogroup" aria-label="Plan days" style={styles.card}>
        <Row aria-hidden gap={CELL_GAP} style={styles.headings}>
            <AppText {...HEADING_PROPS} style={styles.weekNumber}>
                Wk
            </AppText>
            {DAY_NUMBERS.map(day => (
                <AppText key={day} {...HEADING_PROPS} numberOfLines={1} style={styles.dayHeading}>
                    {`Day ${day}`}
                </AppText>
            ))}
        </Row>
        {weeks.map((week, rowIndex) => (
            <Row key={rowIndex} gap={CELL_GAP}>
                <AppText aria-hidden {...HEADING_PROPS} variant="smallStrong" style={styles.weekNumber}>
                    {week}
                </AppText>
                {DAY_NUMBERS.map(day => {
                    const dayIndex = getDayIndex({ week, day });
                    return (
                        <PlanCell
                            key={day}
                            dayIndex={dayIndex}
                            name={formatPlanDay({ week, day })}
                            mark={getMark(dayIndex)}
                            isSelected={dayIndex === selectedDayIndex}
                            isLocked={lockedDayIndexes.includes(dayIndex)}
                            onSelect={onSelect}
                        />
                    );
                })}
            </Row>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: CELL_GAP, padding: 6, paddingLeft: spacing.xs },
    headings: { paddingVertical: spacing.xs },
    weekNumber: { width: 22 },
    dayHeading: { flex: 1 },
});

export default PlanGrid;
