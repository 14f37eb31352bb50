import { addDays } from '@matside/domain/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import { sizes, spacing } from '../../src/theme';
import { formatDay } from '../../src/utils/format';
import ActionFooter from '../ActionFooter';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Button from '../Button';
import DateTimePicker from '../DateTimePicker';
import Row from '../Row';
import Touchable from '../Touchable';

const MAX_START_DELAY_DAYS = 365;

/** `form` has the field `startDate`. */
const StartPlanFooter = ({ form, label }) => {
    const today = useSelector(selectToday);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const dateText = formatDay(form.values.startDate, today);
    return (
        <ActionFooter error={form.formError}>
            <Touchable
                aria-label={`Starts: ${dateText}`}
                onPress={() => setIsPickerOpen(true)}
                style={styles.date}
            >
                <AppText variant="small" color="onSurfaceMuted" maxFontSizeMultiplier={1.3}>
                    Starts
                </AppText>
                <Row gap={spacing.xs}>
                    <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
                        {dateText}
                    </AppText>
                    <AppIcon name="chevron-down" size={16} color="primary" />
                </Row>
            </Touchable>
            <Button label={label} isFlexible onPress={form.submit} />
            <DateTimePicker
                isOpen={isPickerOpen}
                mode="date"
                minDate={today}
                maxDate={addDays(today, MAX_START_DELAY_DAYS)}
                onClose={() => setIsPickerOpen(false)}
                {...form.getFieldProps('startDate')}
            />
        </ActionFooter>
    );
};

const styles = StyleSheet.create({
    date: { minWidth: 104, minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.sm },
});

export default StartPlanFooter;
