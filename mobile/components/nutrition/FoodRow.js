import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../src/theme';
import { describeFood } from '../../src/utils/nutritionFormat';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';
import AddMark from './AddMark';
import FoodHints from './FoodHints';

/**
 * A food to add. With a boolean `isSelected`, it is a checkbox.
 * Unlike a ListRow it shows the whole name, because USDA names often differ only at the end.
 */
const FoodRow = ({ food, isSelected, onPress }) => (
    <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.row}
    >
        <View style={styles.text}>
            <Row isWrapping gap={6} style={styles.titles}>
                <AppText variant="bodyStrong" style={styles.name}>
                    {food.name}
                </AppText>
                <FoodHints food={food} />
            </Row>
            <AppText variant="small" color="onSurfaceMuted">
                {describeFood(food)}
            </AppText>
        </View>
        <AddMark isSelected={isSelected} />
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: spacing.xxs },
    titles: { rowGap: spacing.xxs },
    name: { flexShrink: 1 },
});

export default FoodRow;
