import { validateGoal } from '@matside/domain/goals';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ChipSelector from '../../components/ChipSelector';
import DateTimeField from '../../components/DateTimeField';
import LinkButton from '../../components/LinkButton';
import {
    buildDraftGoal,
    parseFormValues,
    toFormValues,
} from '../../components/progress/goals/goalFormValues';
import GoalTypeField from '../../components/progress/goals/GoalTypeField';
import GoalValueFields from '../../components/progress/goals/GoalValueFields';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { addGoal, changeGoal } from '../../src/store/progress/actions';
import { selectGoalById, selectLatestMeasurements } from '../../src/store/progress/selectors';
import { spacing } from '../../src/theme';
import { getGoalTitle, MEASUREMENT_OPTIONS } from '../../src/utils/progressFormat';

const MEASUREMENT_GOAL_OPTIONS = MEASUREMENT_OPTIONS.filter(option => option.value !== 'weight');

/** Takes `goalId` to edit a goal, `failedWriteId` to correct a rejected write, or neither. */
const GoalFormScreen = ({ route }) => {
    const { goalId, failedWriteId } = route.params ?? {};
    const dispatch = useDispatch();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const latestMeasurements = useSelector(selectLatestMeasurements);
    const { record, isNew, errors } = useEditedRecord(state => selectGoalById(state, goalId), failedWriteId);
    const getBaseGoal = choice => record ?? buildDraftGoal(choice, latestMeasurements);

    const form = useFormState({
        initialValues: toFormValues(getBaseGoal({ type: 'weight' }), units),
        initialErrors: errors,
        parse: values => parseFormValues(values, units, getBaseGoal(values)),
        validate: goal => validateGoal(goal, units),
        onSubmit: async goal => {
            await dispatch((isNew ? addGoal : changeGoal)(goal, { failedWriteId }));
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty && form.values.targetValue !== '');

    const changeType = choice => {
        const values = toFormValues(getBaseGoal({ ...form.values, ...choice }), units);
        Object.entries(values).forEach(([field, value]) => form.setValue(field, value));
    };

    return (
        <Screen>
            <StackHeader title={isNew ? 'New goal' : 'Edit goal'} />
            <ScreenScrollView contentStyle={styles.content}>
                {record ? (
                    <SectionHeader title={getGoalTitle(record)} />
                ) : (
                    <GoalTypeField value={form.values.type} onChange={type => changeType({ type })} />
                )}
                {!record && form.values.type === 'measurement' && (
                    <ChipSelector
                        label="Measurement type"
                        options={MEASUREMENT_GOAL_OPTIONS}
                        value={form.values.measurementType}
                        onChange={measurementType => changeType({ measurementType })}
                    />
                )}
                <GoalValueFields form={form} units={units} />
                <DateTimeField
                    label="Deadline"
                    isOptional
                    placeholder="No deadline"
                    minDate={today}
                    {...form.getFieldProps('deadline')}
                />
                {Boolean(form.values.deadline) && (
                    <View style={styles.link}>
                        <LinkButton label="Remove deadline" onPress={() => form.setValue('deadline', null)} />
                    </View>
                )}
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save goal" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.lg },
    link: { alignItems: 'flex-start' },
});

export default GoalFormScreen;
