import useIdleSelector from '../../../src/hooks/useIdleSelector';
import { selectLatestMeasurement } from '../../../src/store/progress/selectors';
import { formatDay, joinDetails } from '../../../src/utils/format';
import {
    formatMeasurement,
    getMeasurementUnit,
    MEASUREMENT_NAMES,
    MEASUREMENT_OPTIONS,
} from '../../../src/utils/progressFormat';
import ChipSelector from '../../ChipSelector';
import DateTimeField from '../../DateTimeField';
import Notice from '../../Notice';
import TextField from '../../TextField';

const SCALE_TIP = 'Use the same scale at the same time of day.';

const TIPS_BY_TYPE = {
    weight: 'Weigh yourself in the morning, before you eat or drink.',
    bodyFat: SCALE_TIP,
    waist: 'Measure just above your belly button, after breathing out.',
    hips: 'Measure around the widest part, with your feet together.',
    chest: 'Measure around the fullest part, with the tape level.',
    arm: 'Measure halfway between shoulder and elbow, on the same arm each time.',
    thigh: 'Measure around the widest part, on the same leg each time.',
    leanMass: SCALE_TIP,
};

/** The value and date of a measurement. `isBlank` adds the choice of its type, the latest value and a tip. */
const MeasurementFields = ({ form, isBlank, units, today }) => {
    const { type } = form.values;
    const latest = useIdleSelector(state => selectLatestMeasurement(state, type));
    const latestText =
        latest && joinDetails(`Latest: ${formatMeasurement(latest, units)}`, formatDay(latest.date, today));
    return (
        <>
            {isBlank && (
                <ChipSelector
                    label="Measurement type"
                    options={MEASUREMENT_OPTIONS}
                    {...form.getFieldProps('type')}
                />
            )}
            <TextField
                label={MEASUREMENT_NAMES[type]}
                inputMode="decimal"
                autoFocus={isBlank}
                suffix={getMeasurementUnit(type, units)}
                hint={isBlank ? latestText : undefined}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('value')}
            />
            <DateTimeField label="Date" maxDate={today} {...form.getFieldProps('date')} />
            <Notice tone="accent" icon="bulb-outline" message={isBlank && TIPS_BY_TYPE[type]} />
        </>
    );
};

export default MeasurementFields;
