import { validateCheckIn } from '@matside/domain/coaching';
import { getUnitLabel, parseQuantity, toInputText } from '@matside/domain/units';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import RatingField from '../../components/checkIns/RatingField';
import { ADHERENCE_LABELS, ENERGY_LABELS } from '../../components/checkIns/ratingLabels';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectUnits, selectUser } from '../../src/store/account/selectors';
import { sendCheckIn } from '../../src/store/coaching/actions';
import { selectIsOnline, selectToday } from '../../src/store/environment';
import { selectLatestMeasurement } from '../../src/store/progress/selectors';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { formatMeasurement } from '../../src/utils/progressFormat';

const EMPTY_CHECK_IN = { weightKg: null, energy: null, adherence: null, note: '' };

const WeeklyCheckInScreen = ({ route }) => {
    const { failedWriteId } = route.params ?? {};
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const coachName = useSelector(state => selectUser(state)?.coachName ?? 'your coach');
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const isOnline = useSelector(selectIsOnline);
    const latestWeight = useSelector(state => selectLatestMeasurement(state, 'weight'));
    const noteRef = useRef(null);
    const { record, errors } = useEditedRecord(() => EMPTY_CHECK_IN, failedWriteId);
    const { weightKg, energy, adherence, note } = record;

    const form = useFormState({
        initialValues: { weightKg: toInputText(weightKg, 'mass', units), energy, adherence, note },
        initialErrors: errors,
        parse: values => ({ ...values, weightKg: parseQuantity(values.weightKg, 'mass', units, weightKg) }),
        validate: checkIn => validateCheckIn({ ...checkIn, date: today }, { today, units }),
        onSubmit: async checkIn => {
            await dispatch(sendCheckIn(checkIn, { failedWriteId }));
            showSnackbar(isOnline ? `Sent to ${coachName}` : 'Saved. We’ll send it when you’re online.');
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen>
            <StackHeader title="Weekly check-in" />
            <ScreenScrollView contentStyle={styles.content}>
                <AppText role="heading" variant="title">
                    How was your week?
                </AppText>
                <RatingField
                    label="Your energy"
                    ratingLabels={ENERGY_LABELS}
                    {...form.getFieldProps('energy')}
                />
                <RatingField
                    label="How closely did you follow your plan?"
                    ratingLabels={ADHERENCE_LABELS}
                    {...form.getFieldProps('adherence')}
                />
                <TextField
                    label="Weight"
                    isOptional
                    hint={joinDetails(
                        latestWeight && `Latest: ${formatMeasurement(latestWeight, units)}`,
                        'Also added to your measurements',
                    )}
                    inputMode="decimal"
                    nextRef={noteRef}
                    suffix={getUnitLabel('mass', units)}
                    {...form.getFieldProps('weightKg')}
                />
                <TextField
                    ref={noteRef}
                    label={`Note for ${coachName}`}
                    isOptional
                    placeholder="Wins, struggles, anything that hurts"
                    multiline
                    {...form.getFieldProps('note')}
                />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button
                    label="Send check-in"
                    isFlexible
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.xl, paddingTop: spacing.sm },
});

export default WeeklyCheckInScreen;
