import { addDays } from '@matside/domain/dates';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { formatDateRange } from '../../src/utils/format';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import PlanDayRow from './PlanDayRow';

/** One week of a plan: with the dates that `startDate` would give, or the state of a started `enrollment`. */
const PlanWeek = ({ week, days, ...rowProps }) => {
    const { startDate, enrollment } = rowProps;
    const weekStart = addDays(startDate, (week - 1) * 7);
    return (
        <View style={styles.week}>
            <SectionHeader
                title={`Week ${week}`}
                aside={!enrollment && formatDateRange(weekStart, addDays(weekStart, 6))}
            />
            <ListCard>
                {days.length === 0 && <ListRow title="Rest week" />}
                {days.map(planDay => (
                    <PlanDayRow key={planDay.day} planDay={planDay} {...rowProps} />
                ))}
            </ListCard>
        </View>
    );
};

const styles = StyleSheet.create({
    week: { gap: spacing.md },
});

export default PlanWeek;
