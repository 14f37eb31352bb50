import ActionFooter from '../ActionFooter';
import Button from '../Button';
import Screen from '../Screen';
import ScreenScrollView from '../ScreenScrollView';
import StackHeader from '../StackHeader';
import HabitFields from './HabitFields';

/** The screen around a habit's fields. `children` follow them. */
const HabitFormLayout = ({ title, submitLabel = 'Save', form, storedHabit, children }) => (
    <Screen>
        <StackHeader title={title} />
        <ScreenScrollView>
            <HabitFields form={form} storedHabit={storedHabit} />
            {children}
        </ScreenScrollView>
        <ActionFooter error={form.formError}>
            <Button label={submitLabel} isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
        </ActionFooter>
    </Screen>
);

export default HabitFormLayout;
