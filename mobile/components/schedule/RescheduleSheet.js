import { addDays, countDaysBetween } from '@matside/domain/dates';
import { checkScheduleDate } from '@matside/domain/schedule';
import { useDispatch, useSelector } from 'react-redux';
import useFormState from '../../src/hooks/useFormState';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectToday } from '../../src/store/environment';
import { changeItem, shiftPlan } from '../../src/store/training/scheduleActions';
import { formatCount, formatDay } from '../../src/utils/format';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import DateTimeField from '../DateTimeField';
import Notice from '../Notice';

const describeShift = dayCount =>
    `This and every later workout move ${formatCount(Math.abs(dayCount), 'day')} ${dayCount < 0 ? 'earlier' : 'later'}.`;

/** Moves one workout or, with `isShift`, that workout and the rest of its plan. */
const RescheduleSheet = ({ item, isShift, onClose }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    const form = useFormState({
        initialValues: { date: item.date < today ? today : addDays(item.date, 1), time: item.time },
        validate: ({ date }) => ({ date: checkScheduleDate(date, today) }),
        onSubmit: async ({ date, time }) => {
            await dispatch(isShift ? shiftPlan(item, date) : changeItem(item, { date, time }));
            onClose();
            showSnackbar(`${item.title} moved: ${formatDay(date, today)}`);
        },
    });

    return (
        <BottomSheet title={isShift ? 'Shift your plan' : 'Move workout'} onClose={onClose}>
            <DateTimeField
                label={`New date for ${item.title}`}
                minDate={today}
                hint={isShift && describeShift(countDaysBetween(item.date, form.values.date))}
                {...form.getFieldProps('date')}
            />
            {!isShift && <DateTimeField label="Time" mode="time" {...form.getFieldProps('time')} />}
            <Notice message={form.formError} />
            <Button label={isShift ? 'Shift plan' : 'Move workout'} onPress={form.submit} />
        </BottomSheet>
    );
};

export default RescheduleSheet;
