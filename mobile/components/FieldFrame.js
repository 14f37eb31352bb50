import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** The label above a field, and its error or hint below. */
const FieldFrame = ({ label, isOptional, hint, error, style, children }) => (
    <View style={[styles.field, style]}>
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
                aria-live="polite"
                variant="small"
                color={error ? 'danger' : 'onSurfaceMuted'}
            >
                {error || hint}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: 6 },
});

export default FieldFrame;
