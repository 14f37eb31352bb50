import { HABIT_COUNT_RANGE } from '@matside/domain/habits';
import useHabitCheck from '../../src/hooks/useHabitCheck';
import { formatDay } from '../../src/utils/format';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Stepper from '../Stepper';

/** Sets the count of one day. Each step is saved at once. */
const HabitCountSheet = ({ habit, date, today, onClose }) => {
    const { count, target, isMet, setCount } = useHabitCheck(habit, date);

    const handleComplete = async () => {
        await setCount(target);
        onClose();
    };

    return (
        <BottomSheet title={formatDay(date, today)} onClose={onClose}>
            <Stepper
                label={habit.title}
                value={count}
                range={HABIT_COUNT_RANGE}
                formatValue={value => `${value} of ${target}`}
                onChange={setCount}
            />
            {!isMet && <Button label={`I did all ${target}`} variant="secondary" onPress={handleComplete} />}
            <Button label="Done" onPress={onClose} />
        </BottomSheet>
    );
};

export default HabitCountSheet;
