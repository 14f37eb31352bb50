import { changeBlockFormat } from '@matside/domain/blockEditing';
import {
    BLOCK_REPS_RANGE,
    BLOCK_ROUNDS_RANGE,
    BLOCK_SECONDS_RANGE,
    BLOCK_SETS_RANGE,
    REST_SECONDS_RANGE,
} from '@matside/domain/library';
import { getUnitLabel } from '@matside/domain/units';
import { getRestSeconds } from '@matside/domain/workouts';
import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { sizes, spacing } from '../../src/theme';
import Chip from '../Chip';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import TextField from '../TextField';
import IntegerField from './IntegerField';

export const FORMAT_LABELS = { sets: 'Sets', emom: 'EMOM', timed: 'Timed' };

const FORMAT_OPTIONS = Object.entries(FORMAT_LABELS).map(([value, label]) => ({ value, label }));

const SETS_FIELD = { name: 'sets', label: 'Sets', range: BLOCK_SETS_RANGE };
const REST_FIELD = { name: 'restSeconds', label: 'Rest (seconds)', range: REST_SECONDS_RANGE, step: 5 };

const INTEGER_FIELDS = {
    sets: [SETS_FIELD, { name: 'reps', label: 'Reps', range: BLOCK_REPS_RANGE }, REST_FIELD],
    timed: [
        SETS_FIELD,
        { name: 'seconds', label: 'Seconds', range: BLOCK_SECONDS_RANGE, step: 5 },
        REST_FIELD,
    ],
    emom: [
        { name: 'rounds', label: 'Rounds', range: BLOCK_ROUNDS_RANGE },
        { name: 'reps', label: 'Reps per minute', range: BLOCK_REPS_RANGE },
    ],
};

/** The fields of the open block. `onToggleCircuit` is absent for the last block. */
const BlockFields = ({ block, errors, units, isLinkedToNext, onChange, onToggleCircuit }) => {
    const cellStyle = useIsLargeText() ? styles.wideCell : styles.cell;
    const setField = (name, value) => onChange({ ...block, [name]: value });

    const renderToggle = (label, name) => (
        <Chip
            label={label}
            role="checkbox"
            isSelected={block[name]}
            onPress={() => setField(name, !block[name])}
        />
    );

    return (
        <View style={styles.fields}>
            <SegmentedControl
                options={FORMAT_OPTIONS}
                value={block.format}
                onChange={format => onChange(changeBlockFormat(block, format))}
            />
            <View style={styles.grid}>
                {INTEGER_FIELDS[block.format].map(({ name, ...fieldProps }) => (
                    <IntegerField
                        key={name}
                        value={block[name]}
                        defaultValue={name === 'restSeconds' ? getRestSeconds(block) : undefined}
                        error={errors[name]}
                        onChange={value => setField(name, value)}
                        style={cellStyle}
                        {...fieldProps}
                    />
                ))}
                <TextField
                    label="Weight"
                    isOptional
                    inputMode="decimal"
                    suffix={getUnitLabel('mass', units)}
                    value={block.weightText}
                    error={errors.weightKg}
                    onChange={text => setField('weightText', text)}
                    style={cellStyle}
                    boxStyle={styles.compactBox}
                />
            </View>
            <Row isWrapping>
                {renderToggle('Per side', 'perSide')}
                {renderToggle('Warm-up', 'isWarmUp')}
                {onToggleCircuit && (
                    <Chip
                        label="Circuit with next"
                        icon="repeat"
                        role="checkbox"
                        isSelected={isLinkedToNext}
                        onPress={onToggleCircuit}
                    />
                )}
            </Row>
            <TextField
                label="Note for the client"
                isOptional
                placeholder="Three seconds on the way down"
                enterKeyHint="done"
                value={block.notes ?? ''}
                error={errors.notes}
                onChange={text => setField('notes', text)}
                boxStyle={styles.compactBox}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    fields: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    cell: { flexGrow: 1, flexBasis: '40%' },
    wideCell: { width: '100%' },
    compactBox: { minHeight: sizes.touchTarget },
});

export default BlockFields;
