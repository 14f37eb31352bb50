import { clamp, formatNumber } from '@matside/domain/numbers';
import { KCAL_RANGE } from '@matside/domain/nutrition';
import Stepper from '../Stepper';

const STEP = 0.25;
const MAX_SERVING_COUNT = 10;

/** One entry cannot exceed the calorie limit. */
const getMaxServingCount = ({ kcal }) =>
    clamp(Math.floor(KCAL_RANGE.max / kcal / STEP) * STEP, 1, MAX_SERVING_COUNT);

/** The number of servings of `food`, which holds the nutrients of one. */
const ServingStepper = ({ food, ...stepperProps }) => (
    <Stepper
        label="Servings"
        range={{ min: STEP, max: getMaxServingCount(food) }}
        step={STEP}
        formatValue={count => `${formatNumber(count, 2)} ×`}
        {...stepperProps}
    />
);

export default ServingStepper;
