import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import DateTimeField from '../DateTimeField';
import Row from '../Row';
import TextField from '../TextField';

/** The fields of a form with `title`, `date`, `time`, `durationMinutes` (as text) and `notes`. */
const ActivityFields = ({ form }) => {
    const today = useSelector(selectToday);
    const durationRef = useRef(null);
    return (
        <>
            <TextField
                label="Activity"
                placeholder="Walk, swim, yoga…"
                nextRef={durationRef}
                {...form.getFieldProps('title')}
            />
            <Row gap={spacing.md} style={styles.row}>
                <DateTimeField
                    label="Date"
                    minDate={today}
                    style={styles.date}
                    {...form.getFieldProps('date')}
                />
                <DateTimeField label="Time" mode="time" style={styles.time} {...form.getFieldProps('time')} />
            </Row>
            <TextField
                ref={durationRef}
                label="Duration"
                suffix="min"
                inputMode="numeric"
                {...form.getFieldProps('durationMinutes')}
            />
            <TextField label="Notes" isOptional multiline {...form.getFieldProps('notes')} />
        </>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    date: { flex: 3 },
    time: { flex: 2 },
});

export default ActivityFields;
