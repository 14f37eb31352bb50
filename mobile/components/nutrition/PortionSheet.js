import { checkFoodAmount, listFoodPortions, scaleFood } from '@matside/domain/foodPortions';
import { formatNumber, parseDecimal } from '@matside/domain/numbers';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Chip from '../Chip';
import Row from '../Row';
import StatRow from '../StatRow';
import TextField from '../TextField';
import FoodHints from './FoodHints';

const UNIT_NAMES = { g: 'Grams', oz: 'Ounces' };

/** Scales a food of the USDA table. `onChoose` receives the name, portion and nutrients of the result. */
const PortionSheet = ({ food, onChoose, onClose }) => {
    const portions = listFoodPortions(food);
    const [portion, setPortion] = useState(portions[0]);
    const [amountText, setAmountText] = useState(String(portion.defaultAmount));
    const amount = parseDecimal(amountText);
    const error = checkFoodAmount(food, portion, amount);
    const scaledFood = scaleFood(food, portion, error ? 0 : amount);
    const title = food.name.split(',').slice(0, 2).join(',');

    const handlePortionChange = newPortion => {
        setPortion(newPortion);
        setAmountText(String(newPortion.defaultAmount));
    };

    return (
        <BottomSheet title={title} onClose={onClose}>
            <Row isWrapping>
                <AppText variant="small" color="onSurfaceVariant" style={styles.description}>
                    {food.description}
                </AppText>
                <FoodHints food={food} />
            </Row>
            <Row isWrapping role="radiogroup" aria-label="Portion">
                {portions.map(option => (
                    <Chip
                        key={option.label}
                        label={UNIT_NAMES[option.label] ?? option.label}
                        isSelected={option.label === portion.label}
                        onPress={() => handlePortionChange(option)}
                    />
                ))}
            </Row>
            <TextField
                label="Amount"
                inputMode="decimal"
                selectTextOnFocus
                suffix={portion.isWeightUnit ? portion.label : `× ${formatNumber(portion.grams, 1)} g`}
                value={amountText}
                error={error}
                onChange={setAmountText}
            />
            <StatRow
                stats={[
                    { label: 'kcal', value: formatNumber(scaledFood.kcal), color: 'primary' },
                    {
                        label: 'Protein',
                        value: formatNumber(scaledFood.proteinG),
                        unit: 'g',
                        color: 'accent',
                    },
                    { label: 'Carbs', value: formatNumber(scaledFood.carbsG), unit: 'g' },
                    { label: 'Fat', value: formatNumber(scaledFood.fatG), unit: 'g' },
                ]}
            />
            <Button label="Use this portion" disabled={Boolean(error)} onPress={() => onChoose(scaledFood)} />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    description: { flexShrink: 1 },
});

export default PortionSheet;
