import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

export const MINUTE_LIMITS = [10, 15, 20];
const FULL_OPTION = { value: null, label: 'Full' };

const describeChoice = (limit, estimatedMinutes) => {
    if (limit === null) {
        return 'We’ll trim sets and keep the mix.';
    }
    return estimatedMinutes > limit
        ? `${estimatedMinutes} min is the shortest that keeps the mix.`
        : `Trimmed to about ${estimatedMinutes} min.`;
};

/** Offers the limits that are shorter than the full workout. A null `value` is the full workout. */
const TimeLimitCard = ({ fullMinutes, estimatedMinutes, value, onChange }) => {
    const limits = MINUTE_LIMITS.filter(limit => limit < fullMinutes);
    if (limits.length === 0) {
        return null;
    }
    return (
        <Card>
            <Row gap={spacing.md}>
                <IconTile icon="timer-outline" />
                <View style={styles.text}>
                    <AppText variant="bodyStrong">Short on time?</AppText>
                    <AppText aria-live="polite" variant="small" color="onSurfaceMuted">
                        {describeChoice(value, estimatedMinutes)}
                    </AppText>
                </View>
            </Row>
            <SegmentedControl
                options={[...limits.map(limit => ({ value: limit, label: `${limit} min` })), FULL_OPTION]}
                value={value}
                onChange={onChange}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1 },
});

export default TimeLimitCard;
