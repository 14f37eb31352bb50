import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme, useThemedStyles } from '../src/theme';
import Gradient from './Gradient';

/** The brand gradient with two concentric discs, which `discStyle` positions and sizes. */
const HeroBackground = ({ discStyle }) => {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    return (
        <View style={styles.background}>
            <Gradient from={colors.heroStart} to={colors.heroEnd} />
            <View style={[styles.disc, styles.outerDisc, discStyle ?? styles.defaultPosition]}>
                <View style={[styles.disc, styles.innerDisc]} />
            </View>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
        disc: { aspectRatio: 1, borderRadius: radii.pill, backgroundColor: colors.heroHighlight },
        outerDisc: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
        innerDisc: { width: '68%' },
        defaultPosition: { width: 210, top: 14, right: -30 },
    });

export default HeroBackground;
