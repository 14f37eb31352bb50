import { StyleSheet, View } from 'react-native';
import { radii, sizes, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import Row from '../Row';
import Touchable from '../Touchable';

/** A rating from 1 to the number of `ratingLabels`. It names both ends of the scale, then the choice under it. */
const RatingField = ({ label, ratingLabels, value, error, onChange }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <FieldFrame label={label} error={error}>
            <Row role="radiogroup" aria-label={label}>
                {ratingLabels.map((ratingLabel, index) => {
                    const rating = index + 1;
                    const isSelected = rating === value;
                    return (
                        <Touchable
                            key={rating}
                            role="radio"
                            aria-label={`${rating}, ${ratingLabel}`}
                            aria-checked={isSelected}
                            onPress={() => onChange(rating)}
                            style={[styles.option, error && styles.invalid, isSelected && styles.selected]}
                        >
                            <AppText variant="numeral" color={isSelected ? 'onPrimary' : 'onSurface'}>
                                {rating}
                            </AppText>
                        </Touchable>
                    );
                })}
            </Row>
            <Row aria-hidden isSpread isWrapping gap={0}>
                {value ? (
                    <>
                        <View style={{ flexGrow: value - 1 }} />
                        <AppText variant="smallStrong" color="primary">
                            {ratingLabels[value - 1]}
                        </AppText>
                        <View style={{ flexGrow: ratingLabels.length - value }} />
                    </>
                ) : (
                    [ratingLabels[0], ratingLabels.at(-1)].map(endLabel => (
                        <AppText key={endLabel} variant="small" color="onSurfaceMuted">
                            {endLabel}
                        </AppText>
                    ))
                )}
            </Row>
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        option: {
            flex: 1,
            minHeight: sizes.control,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.input,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        invalid: { borderColor: colors.danger },
        selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    });

export default RatingField;
