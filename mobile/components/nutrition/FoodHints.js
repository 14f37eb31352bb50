import { listFoodHints } from '@matside/domain/nutrition';
import Pill from '../Pill';

const TONES_BY_HINT = { 'high protein': 'accent', 'high fat': 'neutral' };

const FoodHints = ({ food }) =>
    listFoodHints(food).map(hint => <Pill key={hint} label={hint} tone={TONES_BY_HINT[hint]} />);

export default FoodHints;
