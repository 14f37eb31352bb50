import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRevealContext } from '../src/hooks/useFieldReveal';
import AppText from './AppText';

/** The label above a field, and its error or hint below. A new error scrolls the field into view. */
const FieldFrame = ({ label, isOptional, hint, error, style, children }) => {
    const fieldReveal = useContext(FieldRevealContext);
    const fieldRef = useRef(null);

    useEffect(() => {
        if (error) {
            fieldReveal?.revealField(fieldRef.current);
        }
    }, [error, fieldReveal]);

    return (
        <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
            {Boolean(label) && (
                <AppText variant="smallStrong" color="onSurfaceVariant">
                    {label}
                    {isOptional && (
                        <AppText variant="small" color="onSurfaceMuted">
                            {' (optional)'}
                        </AppText>
                    )}
                </AppText>
            )}
            {children}
            {Boolean(error || hint) && (
                <AppText
                    role={error ? 'alert' : undefined}
                    variant="small"
                    color={error ? 'danger' : 'onSurfaceMuted'}
                >
                    {error || hint}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
});

export default FieldFrame;
