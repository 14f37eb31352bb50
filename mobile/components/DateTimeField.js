import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../src/store/environment';
import { spacing, useThemedStyles } from '../src/theme';
import { formatDay } from '../src/utils/format';
import AppIcon from './AppIcon';
import AppText from './AppText';
import DateTimePicker from './DateTimePicker';
import FieldFrame from './FieldFrame';
import { createInputStyles } from './inputStyles';
import Touchable from './Touchable';

/** A field that opens the date or time picker. A null `value` shows `placeholder`. */
const DateTimeField = ({
    label,
    mode = 'date',
    value,
    placeholder,
    isOptional,
    hint,
    error,
    style,
    ...pickerProps
}) => {
    const inputStyles = useThemedStyles(createInputStyles);
    const today = useSelector(selectToday);
    const [isOpen, setIsOpen] = useState(false);
    const isDate = mode === 'date';
    const text = (isDate && value ? formatDay(value, today) : value) ?? placeholder;

    const showPicker = () => {
        Keyboard.dismiss();
        setIsOpen(true);
    };

    return (
        <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
            <Touchable
                aria-label={`${label}: ${text}`}
                accessibilityHint={error || hint}
                onPress={showPicker}
                style={[inputStyles.box, error && inputStyles.invalidBox]}
            >
                <AppIcon
                    name={isDate ? 'calendar-outline' : 'time-outline'}
                    size={20}
                    color="onSurfaceMuted"
                />
                <AppText color={value ? 'onSurface' : 'onSurfaceMuted'} style={styles.text}>
                    {text}
                </AppText>
            </Touchable>
            <DateTimePicker
                isOpen={isOpen}
                mode={mode}
                value={value ?? (isDate ? today : '09:00')}
                onClose={() => setIsOpen(false)}
                {...pickerProps}
            />
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1, paddingVertical: spacing.xs },
});

export default DateTimeField;
