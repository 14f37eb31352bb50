import { addDays, countDaysBetween } from '@matside/domain/dates';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../src/theme';
import { formatCalendarDate, formatDay } from '../../src/utils/format';
import AppText from '../AppText';
import DateTimePicker from '../DateTimePicker';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';

/** Steps through the days up to `today`. The date opens the picker. */
const DayNavigator = ({ date, today, onChange }) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const dayName = formatDay(date, today);
    const label = countDaysBetween(date, today) <= 1 ? `${dayName}, ${formatCalendarDate(date)}` : dayName;
    return (
        <Row gap={0} style={styles.row}>
            <IconButton
                icon="chevron-back"
                iconSize={20}
                label="Previous day"
                onPress={() => onChange(addDays(date, -1))}
            />
            <Touchable
                aria-label={`Choose a day: ${label}`}
                onPress={() => setIsPickerOpen(true)}
                style={styles.date}
            >
                <AppText variant="bodyStrong" align="center" aria-live="polite">
                    {label}
                </AppText>
            </Touchable>
            <IconButton
                icon="chevron-forward"
                iconSize={20}
                label="Next day"
                disabled={date >= today}
                onPress={() => onChange(addDays(date, 1))}
            />
            <DateTimePicker
                isOpen={isPickerOpen}
                mode="date"
                value={date}
                maxDate={today}
                onChange={onChange}
                onClose={() => setIsPickerOpen(false)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.xxs },
    date: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default memo(DayNavigator);
