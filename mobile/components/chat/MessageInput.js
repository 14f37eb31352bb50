import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDraft from '../../src/hooks/useDraft';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing, typography, useThemedStyles } from '../../src/theme';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';

const LINE_HEIGHT = typography.body.lineHeight;
const VERTICAL_PADDING = 11;

const getInputHeight = lineCount => lineCount * LINE_HEIGHT + 2 * (VERTICAL_PADDING + 1);

/**
 * The bar at the bottom of a thread or a post. It grows to six lines, and keeps its text as a draft.
 * @param props.validate Takes `{ text, hasAttachment }`. Text that it refuses stays in the input.
 * @param props.onSend Takes the text, and resolves once that is stored.
 * @param props.attachment An element that shows what will be sent with the text.
 */
const MessageInput = ({ draftId, label, validate, onSend, onChange, attachment, leading, autoFocus }) => {
    const styles = useThemedStyles(createStyles);
    const { bottom } = useSafeAreaInsets();
    const [text, setText] = useDraft(draftId);
    const [error, setError] = useState(null);
    const isSendingRef = useRef(false);
    const canSend = text.trim() !== '' || Boolean(attachment);

    const changeText = newText => {
        setText(newText);
        setError(null);
        onChange?.(newText);
    };

    const submitText = async () => {
        const input = { text: text.trim(), hasAttachment: Boolean(attachment) };
        const validationError = validate(input).text;
        if (validationError || isSendingRef.current) {
            setError(validationError);
            return;
        }
        isSendingRef.current = true;
        changeText('');
        try {
            await onSend(input.text);
        } catch {
            setText(text);
            setError('We couldn’t save that. Try again.');
        } finally {
            isSendingRef.current = false;
        }
    };

    return (
        <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
            {attachment}
            <Notice message={error} />
            <Row style={styles.controls}>
                {leading}
                <AppTextInput
                    multiline
                    autoFocus={autoFocus}
                    aria-label={label}
                    placeholder={label}
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    value={text}
                    onChangeText={changeText}
                    style={[
                        styles.input,
                        (attachment || error) && styles.shortInput,
                        error && styles.invalidInput,
                    ]}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    color={canSend ? 'onPrimary' : 'onSurfaceVariant'}
                    fill={canSend ? 'primary' : 'border'}
                    disabled={!canSend}
                    onPress={submitText}
                />
            </Row>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: {
            gap: spacing.sm,
            paddingTop: spacing.sm,
            paddingHorizontal: spacing.md,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderTopColor: colors.border,
            backgroundColor: colors.surface,
        },
        controls: { alignItems: 'flex-end' },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: sizes.touchTarget,
            maxHeight: getInputHeight(6),
            paddingHorizontal: spacing.lg,
            paddingTop: VERTICAL_PADDING,
            paddingBottom: VERTICAL_PADDING,
            borderWidth: 1,
            borderRadius: sizes.touchTarget / 2,
            borderColor: colors.border,
            backgroundColor: colors.background,
            fontSize: typography.body.fontSize + 1,
            lineHeight: LINE_HEIGHT,
            color: colors.onSurface,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
        // Leaves room for what shows above the input, on a small phone with the keyboard open.
        shortInput: { maxHeight: getInputHeight(3) },
        invalidInput: { borderColor: colors.danger },
    });

export default MessageInput;
