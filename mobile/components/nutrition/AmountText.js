import { formatNumber } from '@matside/domain/numbers';
import AppText from '../AppText';

/** "76 / 120 g", or "76 g" when `target` is null. */
const AmountText = ({ amount, target, unit, variant = 'bodyStrong' }) => (
    <AppText variant={variant}>
        {formatNumber(amount)}
        <AppText variant="small" color="onSurfaceMuted">
            {target ? ` / ${formatNumber(target)} ${unit}` : ` ${unit}`}
        </AppText>
    </AppText>
);

export default AmountText;
