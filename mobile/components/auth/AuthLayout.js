import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useAppTheme, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Figure from '../figure/Figure';
import HeroBackground from '../HeroBackground';
import Logo from '../Logo';
import Row from '../Row';
import Screen from '../Screen';

/** The brand header over the form of a signed-out screen. */
const AuthLayout = ({ title, children }) => {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <Screen isFullBleed hasHeroTop style={styles.screen}>
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <View style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}>
                    <HeroBackground discStyle={styles.disc} />
                    <Figure demonstrationKey="reverseLunge" palette="hero" style={styles.figure} />
                    <Row gap={spacing.md}>
                        <Logo size={38} color={colors.onHero} />
                        <AppText variant="title" color="onHero">
                            Matside
                        </AppText>
                    </Row>
                    <AppText variant="display" color="onHero" maxFontSizeMultiplier={1}>
                        {'Your coach,\nright by\nyour mat.'}
                    </AppText>
                </View>
                <View style={[styles.form, { paddingBottom: insets.bottom + spacing.xxl }]}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {children}
                </View>
            </ScrollView>
        </Screen>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { backgroundColor: colors.surface },
        content: { flexGrow: 1 },
        hero: { flexGrow: 1, minHeight: 280, gap: 28, paddingHorizontal: spacing.xxl, paddingBottom: 56 },
        disc: { width: '76%', right: '-14%', bottom: -20 },
        figure: { position: 'absolute', right: spacing.lg, bottom: 44, width: '50%', height: '56%' },
        form: {
            gap: spacing.lg,
            marginTop: -radii.sheet,
            padding: spacing.xxl,
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
            backgroundColor: colors.surface,
        },
    });

export default AuthLayout;
