import { getMeasurementQuantity, validateMeasurement } from '@matside/domain/measurements';
import { parseQuantity, toInputText } from '@matside/domain/units';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MeasurementFields from '../../components/progress/measurements/MeasurementFields';
import useMeasurementDeletion from '../../components/progress/measurements/useMeasurementDeletion';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { addMeasurement, changeMeasurement, showMeasurementType } from '../../src/store/progress/actions';
import { selectMeasurementById } from '../../src/store/progress/selectors';
import { spacing } from '../../src/theme';
import { formatShortDate } from '../../src/utils/format';

/** Takes `type` and `date` for a new entry, `measurementId` to edit one, or `failedWriteId`. */
const MeasurementFormScreen = ({ route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const deleteMeasurement = useMeasurementDeletion();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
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
                <MeasurementFields form={form} isBlank={!record} units={units} today={today} />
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
