import { EQUIPMENT_TYPES } from '@matside/domain/library';
import { capitalizeFirst } from '../../src/utils/format';
import Chip from '../Chip';
import FieldFrame from '../FieldFrame';
import Row from '../Row';

const EquipmentField = ({ label = 'Equipment you have', value, onChange }) => (
    <FieldFrame label={label}>
        <Row isWrapping>
            {EQUIPMENT_TYPES.map(type => (
                <Chip
                    key={type}
                    role="checkbox"
                    label={capitalizeFirst(type)}
                    isSelected={value.includes(type)}
                    onPress={() =>
                        onChange(
                            value.includes(type) ? value.filter(other => other !== type) : [...value, type],
                        )
                    }
                />
            ))}
        </Row>
    </FieldFrame>
);

export default EquipmentField;
