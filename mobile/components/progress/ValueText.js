import AppText from '../AppText';

/** A heavy number followed by its unit in small type. */
const ValueText = ({
    number,
    unit,
    variant = 'numeral',
    color,
    unitVariant = 'small',
    unitColor = 'onSurfaceMuted',
}) => (
    <AppText variant={variant} color={color}>
        {number}
        {Boolean(unit) && (
            <AppText variant={unitVariant} color={unitColor} style={UNIT_STYLE}>{` ${unit}`}</AppText>
        )}
    </AppText>
);

// Nested text would inherit the tight tracking of a numeral.
const UNIT_STYLE = { letterSpacing: 0 };

export default ValueText;
