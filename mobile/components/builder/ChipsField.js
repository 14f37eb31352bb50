import { capitalizeFirst } from '../../src/utils/format';
import Chip from '../Chip';
import FieldFrame from '../FieldFrame';
import Row from '../Row';

/** One of `options` (strings), or several when `value` is an array. */
const ChipsField = ({ label, options, value, error, onChange }) => {
    const isMultiple = Array.isArray(value);
    const toggleOption = option =>
        value.includes(option) ? value.filter(other => other !== option) : [...value, option];
    return (
        <FieldFrame label={label} isOptional={isMultiple} error={error}>
            <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
                {options.map(option => (
                    <Chip
                        key={option}
                        label={capitalizeFirst(option)}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        isSelected={isMultiple ? value.includes(option) : value === option}
                        onPress={() => onChange(isMultiple ? toggleOption(option) : option)}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
};

export default ChipsField;
