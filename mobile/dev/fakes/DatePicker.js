import moment from 'moment';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = {
    font: '18px Roboto, sans-serif',
    padding: 12,
    borderRadius: 12,
    border: '1px solid gray',
};

const PickerDialog = ({ mode, date, minimumDate, maximumDate, onConfirm, onCancel }) => {
    const formatValue = value => value && moment(value).format(FORMATS[mode]);
    const [text, setText] = useState(formatValue(date));
    const pickedDate = moment(text, FORMATS[mode], true);
    const isAllowed = pickedDate.isValid() && !(pickedDate < minimumDate) && !(pickedDate > maximumDate);
    return (
        <Modal transparent onRequestClose={onCancel}>
            <View style={styles.backdrop}>
                <Card>
                    <input
                        aria-label="Picker value"
                        type={mode}
                        value={text}
                        min={formatValue(minimumDate)}
                        max={formatValue(maximumDate)}
                        onChange={event => setText(event.target.value)}
                        style={INPUT_STYLE}
                    />
                    <Button
                        label="Confirm"
                        disabled={!isAllowed}
                        onPress={() => onConfirm(pickedDate.toDate())}
                    />
                    <Button label="Cancel" variant="neutral" onPress={onCancel} />
                </Card>
            </View>
        </Modal>
    );
};

/** Takes the props of react-native-modal-datetime-picker, and shows the browser's input. */
const DatePicker = ({ isVisible, ...dialogProps }) => (isVisible ? <PickerDialog {...dialogProps} /> : null);

const styles = StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', padding: 16, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
});

export default DatePicker;
