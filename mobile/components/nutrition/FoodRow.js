import { describeFood } from '../../src/utils/nutritionFormat';
import ListRow from '../ListRow';
import AddMark from './AddMark';
import FoodHints from './FoodHints';

/** A food to add. With a boolean `isSelected`, it is a checkbox. */
const FoodRow = ({ food, isSelected, onPress }) => (
    <ListRow
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        title={food.name}
        titleAccessory={<FoodHints food={food} />}
        subtitle={describeFood(food)}
        trailing={<AddMark isSelected={isSelected} />}
        hasChevron={false}
        onPress={onPress}
    />
);

export default FoodRow;
