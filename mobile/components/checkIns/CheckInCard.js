import { RATING_RANGE } from '@matside/domain/coaching';
import { formatNumber } from '@matside/domain/numbers';
import { getUnitLabel, toDisplayValue } from '@matside/domain/units';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { formatDay } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CommentRow from '../comments/CommentRow';
import Divider from '../Divider';
import ValueText from '../progress/ValueText';
import Row from '../Row';
import { ADHERENCE_LABELS, ENERGY_LABELS } from './ratingLabels';

const describeWeight = ({ weightKg, previousWeightKg }, units) => {
    if (!weightKg) {
        return { value: '–', detail: 'Not given' };
    }
    const unit = getUnitLabel('mass', units);
    const change = previousWeightKg ? toDisplayValue(weightKg - previousWeightKg, 'mass', units) : null;
    const changeText = change ? `${change > 0 ? '+' : '−'}${Math.abs(change)} ${unit}` : 'No change';
    return {
        value: formatNumber(toDisplayValue(weightKg, 'mass', units), 2),
        unit,
        detail: change === null ? '' : changeText,
    };
};

const describeRating = (rating, labels) => ({
    value: rating,
    unit: `of ${RATING_RANGE.max}`,
    detail: labels[rating - 1],
    color: rating <= 2 ? 'warning' : undefined,
});

const Answer = ({ label, value, unit, detail, color }) => {
    const isLargeText = useIsLargeText();
    return (
        <View accessible style={[styles.answer, isLargeText && styles.wideAnswer]}>
            <AppText variant="overline" color="onSurfaceMuted">
                {label}
            </AppText>
            <ValueText number={value} unit={unit} color={color} unitVariant="smallStrong" />
            <AppText variant="small" color="onSurfaceMuted">
                {detail}
            </AppText>
        </View>
    );
};

/** The answers of a check-in and the coach's reply. `status` sits beside the date, and `children` last. */
const CheckInCard = ({ checkIn, status, children }) => {
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    return (
        <Card>
            <Row isSpread isWrapping>
                <AppText role="heading" variant="heading">
                    {formatDay(checkIn.date, today)}
                </AppText>
                {status}
            </Row>
            <Row isWrapping style={styles.answers}>
                <Answer label="Weight" {...describeWeight(checkIn, units)} />
                <Answer label="Energy" {...describeRating(checkIn.energy, ENERGY_LABELS)} />
                <Answer label="On plan" {...describeRating(checkIn.adherence, ADHERENCE_LABELS)} />
            </Row>
            {Boolean(checkIn.note) && <AppText selectable>{checkIn.note}</AppText>}
            {checkIn.reply && (
                <>
                    <Divider />
                    <CommentRow
                        authorName={checkIn.reply.coachName}
                        detail="replied"
                        text={checkIn.reply.text}
                    />
                </>
            )}
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    answers: { alignItems: 'flex-start' },
    answer: { flexGrow: 1, flexBasis: 0, minWidth: 76, gap: spacing.xxs },
    wideAnswer: { minWidth: '40%' },
});

export default CheckInCard;
