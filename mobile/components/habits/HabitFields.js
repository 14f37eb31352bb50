import { HABIT_TARGET_RANGE } from '@matside/domain/habits';
import AppText from '../AppText';
import ChipSelector from '../ChipSelector';
import DateTimeField from '../DateTimeField';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import Stepper from '../Stepper';
import TextField from '../TextField';
import ToggleRow from '../ToggleRow';

const DEFAULT_REMINDER_TIME = '09:00';

const IDEA_TARGETS_BY_TITLE = {
    'Morning walk': 1,
    'Drink a glass of water': 8,
    'Stretch for 10 minutes': 1,
    'Eat fruit or vegetables': 5,
    'In bed by 22:30': 1,
};
const IDEA_OPTIONS = Object.keys(IDEA_TARGETS_BY_TITLE).map(title => ({ value: title, label: title }));

export const toHabitValues = ({ title = '', target = 1, reminderTime = null } = {}) => ({
    title,
    target,
    reminderTime,
});

export const parseHabitValues = values => ({ ...values, title: values.title.trim() });

/** The fields of `toHabitValues`. `storedHabit` is the habit being edited, if any. */
const HabitFields = ({ form, storedHabit }) => {
    const { title, target, reminderTime } = form.values;

    const applyIdea = ideaTitle => {
        form.setValue('title', ideaTitle);
        form.setValue('target', IDEA_TARGETS_BY_TITLE[ideaTitle]);
    };

    return (
        <>
            <TextField
                label="Habit name"
                placeholder="Something small, every day"
                {...form.getFieldProps('title')}
            />
            {!storedHabit && (
                <ChipSelector label="Ideas" options={IDEA_OPTIONS} value={title} onChange={applyIdea} />
            )}
            <Stepper label="Times a day" range={HABIT_TARGET_RANGE} {...form.getFieldProps('target')} />
            {storedHabit && storedHabit.target !== target && (
                <AppText variant="small" color="onSurfaceMuted">
                    This applies from today. Earlier days stay as they are.
                </AppText>
            )}
            <ListCard>
                <ToggleRow
                    title="Daily reminder"
                    leading={<IconTile icon="notifications-outline" />}
                    value={reminderTime !== null}
                    onChange={isOn => form.setValue('reminderTime', isOn ? DEFAULT_REMINDER_TIME : null)}
                />
            </ListCard>
            {reminderTime !== null && (
                <DateTimeField label="Reminder time" mode="time" {...form.getFieldProps('reminderTime')} />
            )}
        </>
    );
};

export default HabitFields;
