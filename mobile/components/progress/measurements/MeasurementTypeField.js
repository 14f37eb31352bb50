import { MEASUREMENT_OPTIONS } from '../../../src/utils/progressFormat';
import Chip from '../../Chip';
import FieldFrame from '../../FieldFrame';
import Row from '../../Row';

const MeasurementTypeField = ({ value, onChange }) => (
    <FieldFrame label="What did you measure?">
        <Row isWrapping role="radiogroup" aria-label="Measurement type">
            {MEASUREMENT_OPTIONS.map(option => (
                <Chip
                    key={option.value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    </FieldFrame>
);

export default MeasurementTypeField;
