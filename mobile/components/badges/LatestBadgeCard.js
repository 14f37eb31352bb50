import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { formatDay } from '../../src/utils/format';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import BadgeIcon from './BadgeIcon';
import { describeBadge, getBadgeName } from './badgeText';

const LatestBadgeCard = ({ badge, units, today }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <HeroCard discStyle={styles.backgroundDisc} style={styles.card}>
            <View style={styles.disc}>
                <BadgeIcon kind={badge.kind} size={96} />
            </View>
            <View style={styles.text}>
                <AppText
                    variant="overline"
                    color="onHeroGold"
                >{`Earned ${formatDay(badge.date, today)}`}</AppText>
                <AppText variant="title" color="onHero">
                    {getBadgeName(badge)}
                </AppText>
                <AppText color="onHeroMuted">{describeBadge(badge, units)}</AppText>
            </View>
        </HeroCard>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
        backgroundDisc: { width: 170, top: -90, right: -70 },
        disc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.heroHighlight },
        text: { flex: 1, gap: spacing.xxs },
    });

export default LatestBadgeCard;
