import { useDispatch, useSelector } from 'react-redux';
import useConfirmation from '../../../src/hooks/useConfirmation';
import { selectUnits } from '../../../src/store/account/selectors';
import { removeMeasurement } from '../../../src/store/progress/actions';
import { formatCalendarDate } from '../../../src/utils/format';
import { formatMeasurement } from '../../../src/utils/progressFormat';

/** Returns `deleteMeasurement(measurement)`, which asks first and resolves to whether it was deleted. */
const useMeasurementDeletion = () => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const units = useSelector(selectUnits);

    return async measurement => {
        const entry = `${formatMeasurement(measurement, units)} on ${formatCalendarDate(measurement.date)}`;
        const isConfirmed = await askConfirmation({
            title: 'Delete this entry?',
            message: `${entry} will be removed from your chart and goals.`,
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(removeMeasurement(measurement));
        }
        return isConfirmed;
    };
};

export default useMeasurementDeletion;
