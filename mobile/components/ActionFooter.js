import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useThemedStyles } from '../src/theme';
import Notice from './Notice';
import Row from './Row';

/** The fixed row of a screen's main buttons, which take `isFlexible`. `error` shows above them. */
const ActionFooter = ({ error, children }) => {
    const styles = useThemedStyles(createStyles);
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
            <Notice message={error} />
            <Row>{children}</Row>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        footer: {
            gap: spacing.md,
            paddingTop: spacing.md,
            paddingHorizontal: spacing.lg,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderTopColor: colors.border,
            backgroundColor: colors.surface,
        },
    });

export default ActionFooter;
