import moment from 'moment';
import { useServices } from '../src/services/context';
import { useAppTheme } from '../src/theme';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The platform's picker over `YYYY-MM-DD` (`mode="date"`) or `HH:mm` (`mode="time"`) strings. */
const DateTimePicker = ({ isOpen, mode, value, minDate, maxDate, onChange, onClose }) => {
    const { DatePicker } = useServices();
    const { isDark } = useAppTheme();

    const confirmDate = date => {
        onClose();
        onChange(moment(date).format(FORMATS[mode]));
    };

    return (
        <DatePicker
            isVisible={isOpen}
            mode={mode}
            date={moment(value, FORMATS[mode]).toDate()}
            minimumDate={minDate ? moment(minDate).toDate() : undefined}
            maximumDate={maxDate ? moment(maxDate).endOf('day').toDate() : undefined}
            isDarkModeEnabled={isDark}
            themeVariant={isDark ? 'dark' : 'light'}
            onConfirm={confirmDate}
            onCancel={onClose}
        />
    );
};

export default DateTimePicker;
