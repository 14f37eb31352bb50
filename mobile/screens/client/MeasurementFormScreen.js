import { getMeasurementQuantity, validateMeasurement } from '@matside/domain/measurements';
import { parseQuantity, toInputText } from '@matside/domain/units';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ChipSelector from '../../components/ChipSelector';
import DateTimeField from '../../components/DateTimeField';
import IconButton from '../../components/IconButton';
import useMeasurementDeletion from '../../components/progress/measurements/useMeasurementDeletion';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { addMeasurement, changeMeasurement, showMeasurementType } from '../../src/store/progress/actions';
import { selectLatestMeasurements, selectMeasurementById } from '../../src/store/progress/selectors';
import { spacing } from '../../src/theme';
import { formatDay, formatShortDate, joinDetails } from '../../src/utils/format';
import {
    formatMeasurement,
    getMeasurementUnit,
    MEASUREMENT_NAMES,
    MEASUREMENT_OPTIONS,
} from '../../src/utils/progressFormat';

/** Takes `type` and `date` for a new entry, `measurementId` to edit one, or `failedWriteId`. */
const MeasurementFormScreen = ({ route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const deleteMeasurement = useMeasurementDeletion();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const latestMeasurements = useSelector(selectLatestMeasurements);
    const { measurementId, failedWriteId, ...defaults } = route.params ?? {};
    const { record, isNew, errors } = useEditedRecord(
        state => selectMeasurementById(state, measurementId),
        failedWriteId,
    );
    const initial = record ?? { type: 'weight', value: null, date: today, ...defaults };

    const form = useFormState({
        initialValues: {
            type: initial.type,
            value: toInputText(initial.value, getMeasurementQuantity(initial.type), units),
            date: initial.date,
        },
        initialErrors: errors,
        parse: values => ({
            ...record,
            ...values,
            value: parseQuantity(values.value, getMeasurementQuantity(values.type), units, initial.value),
        }),
        validate: measurement =>
            validateMeasurement(measurement, { today, units, storedDate: measurementId && initial.date }),
        onSubmit: async measurement => {
            await dispatch((isNew ? addMeasurement : changeMeasurement)(measurement, { failedWriteId }));
            dispatch(showMeasurementType(measurement.type));
            // An earlier entry may be below the visible rows.
            if (measurement.date !== today) {
                showSnackbar(`Saved for ${formatShortDate(measurement.date, today)}`);
            }
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty && form.values.value !== '');
    const { type } = form.values;
    const latest = !record && latestMeasurements.find(measurement => measurement.type === type);

    const confirmEntryDeletion = async () => {
        if (await deleteMeasurement(record)) {
            leave();
        }
    };

    return (
        <Screen>
            <StackHeader
                title={isNew ? 'Add measurement' : 'Edit measurement'}
                trailing={
                    Boolean(measurementId) && (
                        <IconButton
                            icon="trash-outline"
                            label="Delete entry"
                            color="danger"
                            onPress={confirmEntryDeletion}
                        />
                    )
                }
            />
            <ScreenScrollView contentStyle={styles.content}>
                {!record && (
                    <ChipSelector
                        label="Measurement type"
                        options={MEASUREMENT_OPTIONS}
                        {...form.getFieldProps('type')}
                    />
                )}
                <TextField
                    label={MEASUREMENT_NAMES[type]}
                    inputMode="decimal"
                    autoFocus={!record}
                    suffix={getMeasurementUnit(type, units)}
                    hint={
                        latest &&
                        joinDetails(
                            `Latest: ${formatMeasurement(latest, units)}`,
                            formatDay(latest.date, today),
                        )
                    }
                    onSubmitEditing={form.submit}
                    {...form.getFieldProps('value')}
                />
                <DateTimeField label="Date" maxDate={today} {...form.getFieldProps('date')} />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.lg },
});

export default MeasurementFormScreen;
