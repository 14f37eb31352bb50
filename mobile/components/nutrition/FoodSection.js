import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';

const FoodSection = ({ title, children }) => (
    <View style={styles.section}>
        <AppText role="heading" variant="overline" color="onSurfaceMuted">
            {title}
        </AppText>
        {children}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: spacing.sm, marginTop: spacing.xs },
});

export default FoodSection;
