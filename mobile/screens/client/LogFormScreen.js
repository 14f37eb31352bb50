import { hasErrors } from '@matside/domain/validation';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import EffortFields from '../../components/history/EffortFields';
import LogSetsField from '../../components/history/LogSetsField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectUnits } from '../../src/store/account/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { buildPlannedLog } from '../../src/store/player/actions';
import { getCurrentTime } from '../../src/store/time';
import { addLog, changeLog, correctLog } from '../../src/store/training/logActions';
import { selectRejectedLog } from '../../src/store/training/logSelectors';
import {
    selectExerciseById,
    selectLastPerformance,
    selectLogById,
    selectScheduledItemById,
} from '../../src/store/training/selectors';
import { selectWriteById } from '../../src/store/writeQueue';
import { spacing } from '../../src/theme';
import {
    createLogDraft,
    createExerciseRow,
    parseLogForm,
    toLogFormValues,
    validateLogForm,
} from '../../src/utils/logForm';

/** Edits the log `logId`, corrects the write `failedWriteId`, or adds a log: of `scheduledItemId` or on `date`. */
const LogFormScreen = ({ navigation, route }) => {
    const { logId, failedWriteId, scheduledItemId, date, pickedExerciseId } = route.params ?? {};
    const { dispatch, getState } = useStore();
    const showSnackbar = useSnackbar();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const rejectionMessage = useSelector(state => selectWriteById(state, failedWriteId)?.error?.message);

    const createNewLog = () => {
        const item = selectScheduledItemById(getState(), scheduledItemId);
        const pastItemDate = item?.date < today ? item.date : null;
        return createLogDraft(
            { date: date ?? pastItemDate ?? today, today, timezone, now: dispatch(getCurrentTime()) },
            item && dispatch(buildPlannedLog(item)),
        );
    };

    const [log] = useState(
        () =>
            selectRejectedLog(getState(), failedWriteId) ??
            selectLogById(getState(), logId) ??
            createNewLog(),
    );
    const [initialValues] = useState(() => toLogFormValues(log, { units, timezone }));

    const saveLog = changedLog => {
        if (failedWriteId) {
            return dispatch(correctLog(changedLog, failedWriteId));
        }
        return dispatch(log.id ? changeLog(changedLog) : addLog(changedLog));
    };

    const form = useFormState({
        initialValues,
        parse: values => parseLogForm(values, log, { units, timezone }),
        validate: input =>
            validateLogForm(input, { now: dispatch(getCurrentTime()), units, today, timezone }),
        onSubmit: async changedLog => {
            await saveLog(changedLog);
            showSnackbar('Workout saved');
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    const addExercise = useEffectEvent(exerciseId => {
        const exercise = selectExerciseById(getState(), exerciseId);
        const row = createExerciseRow(exercise, selectLastPerformance(getState(), exerciseId), units);
        form.setValue('setRows', [...form.values.setRows, row]);
    });

    useEffect(() => {
        if (pickedExerciseId) {
            addExercise(pickedExerciseId);
            navigation.setParams({ pickedExerciseId: undefined });
        }
    }, [navigation, pickedExerciseId]);

    // The fields with an error may be scrolled out of view.
    const footerError = form.formError ?? (hasErrors(form.errors) ? 'Check the fields marked in red' : null);

    return (
        <Screen>
            <StackHeader title={log.id ? 'Edit workout' : 'Log a workout'} />
            <ScreenScrollView>
                <Notice message={rejectionMessage} />
                <TextField label="Name" {...form.getFieldProps('title')} />
                <DateTimeField label="Date" maxDate={today} {...form.getFieldProps('date')} />
                <Row gap={spacing.md} style={styles.pair}>
                    <DateTimeField
                        label="Start time"
                        mode="time"
                        style={styles.half}
                        {...form.getFieldProps('time')}
                    />
                    <TextField
                        label="Duration"
                        suffix="min"
                        inputMode="numeric"
                        style={styles.half}
                        {...form.getFieldProps('minutes')}
                    />
                </Row>
                <SectionHeader title="Exercises" />
                <LogSetsField units={units} {...form.getFieldProps('setRows')} />
                <Button
                    label="Add an exercise"
                    icon="add"
                    variant="secondary"
                    onPress={() => navigation.navigate('LogExercisePicker')}
                />
                <SectionHeader title="How did it feel?" />
                <EffortFields form={form} />
            </ScreenScrollView>
            <ActionFooter error={footerError}>
                <Button label="Save workout" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    pair: { alignItems: 'flex-start' },
    half: { flex: 1 },
});

export default LogFormScreen;
