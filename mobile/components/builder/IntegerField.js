import { clamp, parseInteger } from '@matside/domain/numbers';
import { StyleSheet } from 'react-native';
import { radii, typography, useAppTheme } from '../../src/theme';
import AppTextInput from '../AppTextInput';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import Row from '../Row';

/** A whole number that is stepped or typed. An empty field is null, and then shows `defaultValue`. */
const IntegerField = ({ label, value, defaultValue, range, step = 1, error, onChange, style }) => {
    const { colors } = useAppTheme();
    const currentValue = value ?? defaultValue ?? 0;

    const renderStepButton = (verb, icon, difference, isDisabled) => (
        <IconButton
            icon={icon}
            label={`${verb} ${label.toLowerCase()}`}
            color="primary"
            iconSize={20}
            disabled={isDisabled}
            onPress={() => onChange(clamp(currentValue + difference, range.min, range.max))}
        />
    );

    const handleText = text => {
        const number = parseInteger(text);
        if (!Number.isNaN(number)) {
            onChange(number);
        }
    };

    return (
        <FieldFrame label={label} error={error} style={style}>
            <Row gap={0} style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
                {renderStepButton('Decrease', 'remove', -step, currentValue <= range.min)}
                <AppTextInput
                    aria-label={label}
                    value={String(value ?? '')}
                    placeholder={String(defaultValue ?? '–')}
                    inputMode="numeric"
                    enterKeyHint="done"
                    maxLength={String(range.max).length}
                    maxFontSizeMultiplier={1.2}
                    selectTextOnFocus
                    onChangeText={handleText}
                    style={[styles.input, { color: error ? colors.danger : colors.onSurface }]}
                />
                {renderStepButton('Increase', 'add', step, currentValue >= range.max)}
            </Row>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    box: { borderRadius: radii.input },
    input: {
        ...typography.numeral,
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        padding: 0,
        textAlign: 'center',
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});

export default IntegerField;
