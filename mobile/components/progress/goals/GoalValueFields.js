import { getGoalMeasurementType, isRecurringGoal } from '@matside/domain/goals';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import useIsLargeText from '../../../src/hooks/useIsLargeText';
import { spacing } from '../../../src/theme';
import { getMeasurementUnit } from '../../../src/utils/progressFormat';
import Row from '../../Row';
import TextField from '../../TextField';

const RECURRING_FIELDS = {
    steps: {
        label: 'Steps a day',
        placeholder: '8,000',
        hint: 'Steps come from the phone or watch that you link in Settings › Devices.',
    },
    workoutsPerWeek: { label: 'Workouts a week', placeholder: '3', hint: 'Counted from Monday to Sunday.' },
};

/** The target of a recurring goal, or the start and target of a body goal. */
const GoalValueFields = ({ form, units }) => {
    const targetRef = useRef(null);
    const isLargeText = useIsLargeText();
    if (isRecurringGoal(form.values)) {
        return (
            <TextField
                inputMode="numeric"
                {...RECURRING_FIELDS[form.values.type]}
                {...form.getFieldProps('targetValue')}
            />
        );
    }
    const sharedProps = {
        inputMode: 'decimal',
        suffix: getMeasurementUnit(getGoalMeasurementType(form.values), units),
        style: isLargeText ? styles.stackedField : styles.field,
    };
    return (
        <Row isWrapping gap={spacing.md} style={styles.row}>
            <TextField
                label="Start"
                nextRef={targetRef}
                {...sharedProps}
                {...form.getFieldProps('startValue')}
            />
            <TextField
                label="Target"
                ref={targetRef}
                {...sharedProps}
                {...form.getFieldProps('targetValue')}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    field: { flex: 1 },
    stackedField: { width: '100%' },
});

export default GoalValueFields;
