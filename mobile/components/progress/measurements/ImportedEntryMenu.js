import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate } from '../../../src/utils/format';
import { MEASUREMENT_NAMES } from '../../../src/utils/progressFormat';
import ActionSheet from '../../ActionSheet';
import useMeasurementDeletion from './useMeasurementDeletion';

/** A device value cannot be edited, since the next import would overwrite the change. */
const ImportedEntryMenu = ({ measurement, onClose }) => {
    const navigation = useNavigation();
    const deleteMeasurement = useMeasurementDeletion();
    const { type, date } = measurement;
    const actions = [
        {
            label: 'Enter my own value',
            description: 'Both are kept, and your chart shows yours',
            icon: 'create-outline',
            onPress: () => navigation.navigate('MeasurementForm', { type, date }),
        },
        {
            label: 'Delete entry',
            description: 'It won’t be imported again',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deleteMeasurement(measurement),
        },
    ];
    return (
        <ActionSheet
            title={`${MEASUREMENT_NAMES[type]}, ${formatCalendarDate(date)}`}
            actions={actions}
            onClose={onClose}
        />
    );
};

export default ImportedEntryMenu;
