import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../src/utils/format';
import Row from '../Row';
import TitleField from './TitleField';
import WeekCountField from './WeekCountField';

// Below this width, in points at the user's font scale, the title takes a row of its own.
const MIN_WIDTH_FOR_ONE_ROW = 350;

/** The title and the length of a plan form. */
const PlanHeading = ({ form, minWeekCount }) => {
    const { width, fontScale } = useWindowDimensions();
    const isOneRow = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW;
    const { weeks, days } = form.values;
    const weekCountField = <WeekCountField min={minWeekCount} {...form.getFieldProps('weeks')} />;
    return (
        <Row gap={0}>
            <TitleField
                label="Plan title"
                placeholder="Name this plan"
                summary={formatCount(days.filter(day => day.week <= weeks).length, 'workout')}
                summaryAccessory={!isOneRow && weekCountField}
                style={styles.title}
                {...form.getFieldProps('title')}
            />
            {isOneRow && weekCountField}
        </Row>
    );
};

const styles = StyleSheet.create({
    title: { flex: 1 },
});

export default PlanHeading;
