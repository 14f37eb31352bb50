import { getCurrentStreak } from '@matside/domain/streaks';
import { StyleSheet } from 'react-native';
import useHabitCheck from '../../src/hooks/useHabitCheck';
import { getCheckId } from '../../src/store/habits/definition';
import { describeHabit, describeNextBadge } from '../../src/utils/habitFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import PendingPill from '../PendingPill';
import Row from '../Row';
import HabitCard from './HabitCard';

const OwnHabitCard = ({ habit, today, onPress }) => {
    const { count, isMet, handleTap } = useHabitCheck(habit, today);
    const nextBadge = describeNextBadge(habit, getCurrentStreak(habit.recentRuns, today), isMet);
    const color = nextBadge.isDueToday ? 'primary' : 'onSurfaceMuted';
    const checkId = getCheckId({ habitId: habit.id, date: today });
    return (
        <HabitCard
            habit={habit}
            count={count}
            today={today}
            subtitle={describeHabit(habit)}
            pill={<PendingPill recordId={habit.id} fallback={<PendingPill recordId={checkId} />} />}
            onCheck={handleTap}
            onPress={onPress}
        >
            <Row gap={6}>
                <AppIcon name="ribbon-outline" size={16} color={color} />
                <AppText
                    variant={nextBadge.isDueToday ? 'smallStrong' : 'small'}
                    color={color}
                    style={styles.text}
                >
                    {nextBadge.text}
                </AppText>
                <AppIcon name="chevron-forward" size={16} color="onSurfaceMuted" />
            </Row>
        </HabitCard>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1 },
});

export default OwnHabitCard;
