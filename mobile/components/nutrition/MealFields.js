import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { spacing } from '../../src/theme';
import { MEAL_TYPE_OPTIONS } from '../../src/utils/nutritionFormat';
import DateTimeField from '../DateTimeField';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import TextField from '../TextField';

const MACRO_PROPS = { suffix: 'g', inputMode: 'decimal', placeholder: '0' };

/** `autoFocus` focuses the name. `children` appear under the nutrients. */
const MealFields = ({ form, today, autoFocus, children }) => {
    const portionRef = useRef(null);
    const kcalRef = useRef(null);
    const proteinRef = useRef(null);
    const carbsRef = useRef(null);
    const fatRef = useRef(null);
    const nutrientStyle = useIsLargeText() ? styles.stackedNutrient : styles.nutrient;
    const getNutrientProps = field => ({ style: nutrientStyle, ...form.getFieldProps(field) });
    return (
        <>
            <SegmentedControl options={MEAL_TYPE_OPTIONS} {...form.getFieldProps('mealType')} />
            <TextField
                label="Food"
                placeholder="Lentil soup"
                autoFocus={autoFocus}
                nextRef={portionRef}
                {...form.getFieldProps('name')}
            />
            <TextField
                ref={portionRef}
                label="Portion"
                isOptional
                placeholder="1 bowl"
                autoCapitalize="none"
                nextRef={kcalRef}
                {...form.getFieldProps('portion')}
            />
            <Row gap={spacing.md} style={styles.nutrients}>
                <TextField
                    ref={kcalRef}
                    label="Calories"
                    suffix="kcal"
                    inputMode="numeric"
                    nextRef={proteinRef}
                    {...getNutrientProps('kcal')}
                />
                <TextField
                    ref={proteinRef}
                    label="Protein"
                    nextRef={carbsRef}
                    {...MACRO_PROPS}
                    {...getNutrientProps('proteinG')}
                />
            </Row>
            <Row gap={spacing.md} style={styles.nutrients}>
                <TextField
                    ref={carbsRef}
                    label="Carbs"
                    nextRef={fatRef}
                    {...MACRO_PROPS}
                    {...getNutrientProps('carbsG')}
                />
                <TextField ref={fatRef} label="Fat" {...MACRO_PROPS} {...getNutrientProps('fatG')} />
            </Row>
            {children}
            <DateTimeField label="Date" maxDate={today} {...form.getFieldProps('date')} />
        </>
    );
};

const styles = StyleSheet.create({
    nutrients: { alignItems: 'flex-start', flexWrap: 'wrap' },
    nutrient: { flex: 1 },
    stackedNutrient: { width: '100%' },
});

export default MealFields;
