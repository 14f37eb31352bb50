import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { darkColors } from '../../src/theme/colors';
import { describeBest } from '../../src/utils/logFormat';
import { formatWorkoutsDone } from '../../src/utils/trainingFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import BadgeIcon from '../badges/BadgeIcon';
import HeroBackground from '../HeroBackground';

/** How far the card below the hero reaches into it. */
export const HERO_OVERLAP = 34;

const DISC_WIDTH = 240;
const BADGE_SIZE = 124;

const CONFETTI = [
    { left: '13%', top: 34, angle: 20, color: 'confettiBlue' },
    { left: '27%', top: 20, angle: 70, color: 'confettiViolet' },
    { left: '24%', top: 82, angle: -25, color: 'confettiGold' },
    { left: '8%', top: 122, angle: 60, color: 'confettiWhite' },
    { left: '74%', top: 24, angle: -20, color: 'confettiGold' },
    { left: '87%', top: 64, angle: 40, color: 'confettiWhite' },
    { left: '77%', top: 100, angle: -55, color: 'confettiBlue' },
    { left: '90%', top: 134, angle: 15, color: 'confettiViolet' },
];

const getTexts = (badges, units, finishedEnrollment) => {
    if (finishedEnrollment) {
        const detail = `${formatWorkoutsDone(finishedEnrollment)} done`;
        return { overline: 'Plan complete', headline: finishedEnrollment.planTitle, detail };
    }
    if (badges.length === 0) {
        return { overline: 'Workout complete', headline: 'Nice work', detail: 'Every session counts' };
    }
    const overline = badges.length === 1 ? 'New personal best' : `${badges.length} new personal bests`;
    return { overline, ...describeBest(badges[0], units) };
};

/** Celebrates a workout: the plan that it finished, or else the first of the personal best `badges` that it earned. */
const SummaryHero = ({ badges, units, finishedEnrollment }) => {
    const styles = useThemedStyles(createStyles);
    const paddingTop = useSafeAreaInsets().top + spacing.xxl;
    const { overline, headline, detail } = getTexts(badges, units, finishedEnrollment);
    return (
        <View style={[styles.hero, { paddingTop }]}>
            <HeroBackground discStyle={[styles.disc, { top: paddingTop + (BADGE_SIZE - DISC_WIDTH) / 2 }]} />
            {CONFETTI.map(({ left, top, angle, color }) => (
                <View
                    key={left}
                    style={[
                        styles.confetti,
                        styles[color],
                        { left, top: paddingTop + top - spacing.lg, transform: [{ rotate: `${angle}deg` }] },
                    ]}
                />
            ))}
            <View style={styles.badge}>
                {badges.length > 0 && !finishedEnrollment ? (
                    <BadgeIcon kind="personalBest" size={BADGE_SIZE} />
                ) : (
                    <View style={styles.check}>
                        <AppIcon
                            name={finishedEnrollment ? 'flag' : 'checkmark'}
                            size={52}
                            color="onHeroButton"
                        />
                    </View>
                )}
            </View>
            <AppText variant="overline" color="onHeroGold" align="center">
                {overline}
            </AppText>
            <AppText role="heading" variant="display" color="onHero" align="center">
                {headline}
            </AppText>
            <AppText color="onHeroMuted" align="center">
                {detail}
            </AppText>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        hero: {
            alignItems: 'center',
            gap: spacing.xs,
            marginHorizontal: -spacing.lg,
            paddingHorizontal: spacing.lg,
            paddingBottom: HERO_OVERLAP + spacing.xl,
        },
        disc: { width: DISC_WIDTH, alignSelf: 'center' },
        badge: { height: BADGE_SIZE, justifyContent: 'center', marginBottom: spacing.xs },
        check: {
            width: 96,
            height: 96,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
            backgroundColor: colors.onHero,
        },
        confetti: { position: 'absolute', width: 10, height: 5, borderRadius: 2 },
        confettiGold: { backgroundColor: colors.onHeroGold },
        confettiWhite: { backgroundColor: colors.onHero },
        confettiBlue: { backgroundColor: darkColors.accent },
        confettiViolet: { backgroundColor: darkColors.primary },
    });

export default SummaryHero;
