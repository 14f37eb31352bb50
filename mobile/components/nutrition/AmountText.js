import { formatNumber } from '@matside/domain/numbers';
import ValueText from '../progress/ValueText';

/** "76 / 120 g", or "76 g" when `target` is null. */
const AmountText = ({ amount, target, unit }) => (
    <ValueText
        variant="bodyStrong"
        number={formatNumber(amount)}
        unit={target ? `/ ${formatNumber(target)} ${unit}` : unit}
    />
);

export default AmountText;
