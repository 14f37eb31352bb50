import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';

/** Numbers `steps`, a list of sentences. */
const InstructionSteps = ({ steps }) => {
    const styles = useThemedStyles(createStyles);
    return steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
            <View style={styles.number}>
                <AppText variant="smallStrong" color="primary" maxFontSizeMultiplier={1.2}>
                    {index + 1}
                </AppText>
            </View>
            <AppText color="onSurfaceVariant" style={styles.text}>
                {step}
            </AppText>
        </View>
    ));
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        step: { flexDirection: 'row', gap: spacing.md },
        number: {
            width: 24,
            height: 24,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
            backgroundColor: colors.primarySoft,
        },
        text: { flex: 1, marginTop: spacing.xxs },
    });

export default InstructionSteps;
