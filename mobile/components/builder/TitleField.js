import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { sizes, spacing, typography, useAppTheme } from '../../src/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';

/** The heading of an editor, edited in place. `summary` shows under it while there is no `error`. */
const TitleField = ({ label, placeholder, summary, value, error, onChange, style }) => {
    const { colors } = useAppTheme();
    const inputRef = useRef(null);
    return (
        <View style={style}>
            <Row gap={0}>
                <TextInput
                    ref={inputRef}
                    aria-label={label}
                    value={value}
                    placeholder={placeholder}
                    placeholderTextColor={colors.onSurfaceMuted}
                    selectionColor={colors.primary}
                    maxFontSizeMultiplier={1.5}
                    autoCapitalize="words"
                    enterKeyHint="done"
                    onChangeText={onChange}
                    style={[styles.input, { color: colors.onSurface }]}
                />
                <IconButton
                    icon="create-outline"
                    label="Rename"
                    color="onSurfaceVariant"
                    iconSize={20}
                    onPress={() => inputRef.current.focus()}
                />
            </Row>
            <AppText variant="small" color={error ? 'danger' : 'onSurfaceMuted'} style={styles.summary}>
                {error || summary}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    input: {
        ...typography.title,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    summary: { marginTop: -spacing.xs },
});

export default TitleField;
