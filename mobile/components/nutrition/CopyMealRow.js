import { addDays } from '@matside/domain/dates';
import { sumNutrients } from '@matside/domain/nutrition';
import { useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import { formatCalendarDate, joinDetails } from '../../src/utils/format';
import { formatKcal } from '../../src/utils/nutritionFormat';
import AppIcon from '../AppIcon';
import ListRow from '../ListRow';

/** Offers `meals`, which have one type and are from the day before `date`. */
const CopyMealRow = ({ date, meals, onPress }) => {
    const today = useSelector(selectToday);
    const dayName = date === today ? 'yesterday' : formatCalendarDate(addDays(date, -1), 'dddd');
    return (
        <ListRow
            title={`Copy ${dayName}’s ${meals[0].mealType}`}
            titleColor="primary"
            subtitle={joinDetails(
                formatKcal(sumNutrients(meals).kcal),
                meals.map(meal => meal.name).join(', '),
            )}
            leading={<AppIcon name="copy-outline" size={22} color="primary" />}
            hasChevron={false}
            onPress={onPress}
        />
    );
};

export default CopyMealRow;
