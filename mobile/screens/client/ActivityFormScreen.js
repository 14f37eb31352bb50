import { parseInteger } from '@matside/domain/numbers';
import { validateActivity } from '@matside/domain/schedule';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ActivityFields from '../../components/schedule/ActivityFields';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { selectUser } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { addActivity, changeItem } from '../../src/store/training/scheduleActions';
import { selectScheduledItemById } from '../../src/store/training/selectors';
import { selectWriteById } from '../../src/store/writeQueue';

const DEFAULT_DURATION_MINUTES = 30;

/** Schedules an activity on `date`, edits the activity `itemId`, or corrects the write `failedWriteId`. */
const ActivityFormScreen = ({ route }) => {
    const { date, itemId, failedWriteId } = route.params;
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const { preferredWorkoutTime } = useSelector(selectUser);
    const item = useSelector(state => selectScheduledItemById(state, itemId));
    const failedWrite = useSelector(state => selectWriteById(state, failedWriteId));
    const source = item ?? failedWrite?.payload;

    const form = useFormState({
        initialValues: {
            title: source?.title ?? '',
            date: source?.date ?? date,
            time: source?.time ?? preferredWorkoutTime,
            durationMinutes: String(source?.durationMinutes ?? DEFAULT_DURATION_MINUTES),
            notes: source?.notes ?? '',
        },
        initialErrors: failedWrite?.error?.errors,
        parse: values => ({
            ...values,
            title: values.title.trim(),
            durationMinutes: parseInteger(values.durationMinutes),
        }),
        validate: activity => validateActivity(activity, today),
        onSubmit: async activity => {
            await dispatch(
                item
                    ? changeItem(item, activity)
                    : addActivity({ ...source, ...activity }, { failedWriteId }),
            );
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen>
            <StackHeader title={item ? 'Edit activity' : 'Schedule an activity'} />
            <ScreenScrollView>
                <ActivityFields form={form} />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save" isFlexible onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

export default ActivityFormScreen;
