import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useAppTheme, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Figure from '../figure/Figure';
import HeroBackground from '../HeroBackground';
import HeroScrollView from '../HeroScrollView';
import Logo from '../Logo';
import Row from '../Row';
import Screen from '../Screen';

// Below this window height the header shrinks to one row, so that the form's button shows without scrolling.
const MIN_FULL_HEADER_HEIGHT = 640;

/** The brand header over the form of a signed-out screen. */
const AuthLayout = ({ title, children }) => {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isCompact = useWindowDimensions().height < MIN_FULL_HEADER_HEIGHT;
    return (
        <Screen isFullBleed hasHeroTop style={styles.screen}>
            <HeroScrollView contentStyle={styles.content}>
                <View
                    style={[
                        styles.hero,
                        !isCompact && styles.fullHero,
                        { paddingTop: insets.top + spacing.xxl },
                    ]}
                >
                    <HeroBackground discStyle={styles.disc} />
                    <Figure
                        demonstrationKey="reverseLunge"
                        palette="hero"
                        style={[styles.figure, isCompact && styles.compactFigure]}
                    />
                    <Row gap={spacing.md}>
                        <Logo size={38} color={colors.onHero} />
                        <AppText variant="title" color="onHero">
                            Matside
                        </AppText>
                    </Row>
                    {!isCompact && (
                        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1}>
                            {'Your coach,\nright by\nyour mat.'}
                        </AppText>
                    )}
                </View>
                <View style={[styles.form, { paddingBottom: insets.bottom + spacing.xxl }]}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {children}
                </View>
            </HeroScrollView>
        </Screen>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { backgroundColor: colors.surface },
        content: { flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
        hero: { flexGrow: 1, gap: 28, paddingHorizontal: spacing.xxl, paddingBottom: 48 },
        fullHero: { minHeight: 280 },
        disc: { width: '76%', right: '-14%', bottom: -20 },
        figure: { position: 'absolute', right: spacing.lg, bottom: 44, width: '50%', height: '56%' },
        compactFigure: { top: spacing.xxl, bottom: 32, width: '34%', height: 'auto' },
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
