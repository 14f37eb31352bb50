import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { scaleServings } from '../../src/utils/mealForm';
import FoodRow from './FoodRow';
import ServingStepper from './ServingStepper';

/** `servingCount` is undefined while `food` is not selected. `onChange` receives the food and its new count. */
const OwnFoodRow = ({ food, servingCount, onChange }) => {
    const isSelected = servingCount !== undefined;
    return (
        <View>
            <FoodRow
                food={scaleServings(food, servingCount ?? 1)}
                isSelected={isSelected}
                onPress={() => onChange(food, isSelected ? undefined : 1)}
            />
            {isSelected && (
                <ServingStepper
                    food={food}
                    value={servingCount}
                    onChange={count => onChange(food, count)}
                    style={styles.servings}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    servings: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
});

export default memo(OwnFoodRow);
