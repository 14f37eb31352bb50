import { PLAN_WEEKS_RANGE } from '@matside/domain/library';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';

const WeekCountField = ({ value, min, onChange }) => {
    const renderButton = (icon, label, newValue) => (
        <IconButton
            icon={icon}
            label={label}
            color="primary"
            iconSize={20}
            disabled={newValue < min || newValue > PLAN_WEEKS_RANGE.max}
            onPress={() => onChange(newValue)}
        />
    );
    return (
        <Card isFlush style={styles.card}>
            {renderButton('remove', 'Remove a week', value - 1)}
            <View accessible style={styles.count}>
                <AppText aria-live="polite" variant="heading" maxFontSizeMultiplier={1.2}>
                    {value}
                </AppText>
                <AppText variant="micro" color="onSurfaceMuted" maxFontSizeMultiplier={1.2}>
                    {value === 1 ? 'week' : 'weeks'}
                </AppText>
            </View>
            {renderButton('add', 'Add a week', value + 1)}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
    count: { minWidth: 32, alignItems: 'center', marginHorizontal: -4 },
});

export default WeekCountField;
