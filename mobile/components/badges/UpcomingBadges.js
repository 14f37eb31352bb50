import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUpcomingBadges } from '../../src/store/progress/badgeSelectors';
import { spacing } from '../../src/theme';
import LinearProgress from '../LinearProgress';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import BadgeGrid, { BadgeTile } from './BadgeGrid';
import BadgeIcon from './BadgeIcon';

const MAX_SHOWN_COUNT = 6;

const UpcomingBadges = () => {
    const navigation = useNavigation();
    const badges = useSelector(selectUpcomingBadges);
    return (
        <>
            <SectionHeader title="Next up" />
            {badges.length === 0 ? (
                <ListCard>
                    <ListRow
                        title="Start a new habit"
                        subtitle="Seven days in a row earns a badge"
                        leading={<BadgeIcon kind="streak7" size={56} isLocked />}
                        onPress={() => navigation.navigate('HabitForm')}
                    />
                </ListCard>
            ) : (
                <BadgeGrid>
                    {badges
                        .slice(0, MAX_SHOWN_COUNT)
                        .map(({ kind, refId, title, currentStreak, dayCount }) => (
                            <BadgeTile
                                key={refId}
                                kind={kind}
                                isLocked
                                title={title}
                                detail={`${currentStreak} of ${dayCount} days`}
                                label={`${title}: ${currentStreak} of ${dayCount} days`}
                                onPress={() => navigation.navigate('HabitDetail', { habitId: refId })}
                            >
                                <LinearProgress
                                    fraction={currentStreak / dayCount}
                                    height={4}
                                    style={styles.bar}
                                />
                            </BadgeTile>
                        ))}
                </BadgeGrid>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    bar: { width: 64, marginTop: spacing.xs },
});

export default UpcomingBadges;
