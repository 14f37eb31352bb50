import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography, useAppTheme } from '../../src/theme';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';
import Row from '../Row';

/** The heading of an editor, edited in place. `summary` shows under it while there is no `error`. */
const TitleField = ({ label, placeholder, summary, summaryAccessory, value, error, onChange, style }) => {
    const { colors } = useAppTheme();
    const inputRef = useRef(null);
    return (
        <View style={style}>
            <Row gap={0}>
                <View style={styles.box}>
                    {/* An input does not take the width of its text, so this copy sizes the box. */}
                    <AppText aria-hidden variant="title" style={styles.sizer}>
                        {value || placeholder}
                    </AppText>
                    <AppTextInput
                        ref={inputRef}
                        aria-label={label}
                        value={value}
                        placeholder={placeholder}
                        maxFontSizeMultiplier={1.5}
                        multiline
                        scrollEnabled={false}
                        autoCapitalize="words"
                        enterKeyHint="done"
                        submitBehavior="blurAndSubmit"
                        onChangeText={text => onChange(text.replace(/\n/g, ' '))}
                        style={[styles.input, { color: colors.onSurface }]}
                    />
                </View>
                <IconButton
                    icon="create-outline"
                    label="Rename"
                    color="onSurfaceVariant"
                    iconSize={20}
                    onPress={() => inputRef.current.focus()}
                    style={styles.button}
                />
            </Row>
            <Row style={styles.summaryRow}>
                <AppText variant="small" color={error ? 'danger' : 'onSurfaceMuted'} style={styles.summary}>
                    {error || summary}
                </AppText>
                {summaryAccessory}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    box: { flexShrink: 1 },
    sizer: { paddingVertical: spacing.sm, paddingRight: spacing.sm, opacity: 0 },
    input: {
        ...typography.title,
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        paddingHorizontal: 0,
        paddingVertical: spacing.sm,
        textAlignVertical: 'top',
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    button: { marginLeft: -spacing.md },
    summaryRow: { marginTop: -spacing.xs },
    summary: { flex: 1 },
});

export default TitleField;
