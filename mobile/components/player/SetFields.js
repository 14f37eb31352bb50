import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Row from '../Row';
import SetInput from './SetInput';

/**
 * One row of a table of sets: its number, a `detail`, the weight and amount inputs, an `action` and the errors.
 * `label` starts the accessible name of each input. `texts` and `errors` are those of utils/setInput.js.
 */
const SetFields = ({
    label,
    number,
    numberColor = 'onSurfaceVariant',
    detail,
    amountField,
    texts,
    errors,
    action,
    onChange,
    variant,
    onFocus,
    style,
    ...viewProps
}) => (
    <View style={[styles.row, style]} {...viewProps}>
        <Row gap={COLUMN_GAP}>
            <AppText
                variant="heading"
                color={numberColor}
                maxFontSizeMultiplier={1.2}
                style={columnStyles.number}
            >
                {number}
            </AppText>
            <AppText
                variant="small"
                color="onSurfaceVariant"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={columnStyles.detail}
            >
                {detail}
            </AppText>
            <SetInput
                label={`${label} weight`}
                inputMode="decimal"
                value={texts.weight}
                variant={variant}
                isInvalid={Boolean(errors.weight)}
                onChange={weight => onChange({ ...texts, weight })}
                onFocus={onFocus}
            />
            <SetInput
                label={`${label} ${amountField}`}
                inputMode="numeric"
                value={texts.amount}
                variant={variant}
                isInvalid={Boolean(errors.amount)}
                onChange={amount => onChange({ ...texts, amount })}
                onFocus={onFocus}
            />
            <View style={columnStyles.action}>{action}</View>
        </Row>
        {[errors.weight, errors.amount].filter(Boolean).map(message => (
            <AppText key={message} role="alert" variant="small" color="danger" align="right">
                {message}
            </AppText>
        ))}
    </View>
);

export const COLUMN_GAP = spacing.xs;

export const columnStyles = StyleSheet.create({
    number: { width: 26, textAlign: 'center' },
    detail: { flex: 1, marginLeft: spacing.xs },
    action: { width: 48, alignItems: 'center' },
});

const styles = StyleSheet.create({
    row: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 6 },
});

export default SetFields;
