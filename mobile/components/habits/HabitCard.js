import { getCurrentStreak } from '@matside/domain/streaks';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import Touchable from '../Touchable';
import HabitMark from './HabitMark';
import StreakGrid from './StreakGrid';
import StreakLabel from './StreakLabel';

/**
 * A habit with today's `count`, its streak and its last four weeks, then `children`.
 * Without `onCheck`, the mark only shows the state.
 */
const HabitCard = ({ habit, count, today, subtitle, pill, onCheck, onPress, children }) => {
    const isMet = count >= habit.target;
    const mark = <HabitMark count={count} target={habit.target} size={32} />;
    const markProps = {
        'aria-label': habit.title,
        role: 'checkbox',
        'aria-checked': isMet,
        style: styles.mark,
    };
    return (
        <Card isFlush>
            <Touchable onPress={onPress} style={styles.content}>
                <Row style={styles.header}>
                    <View style={styles.titles}>
                        <Row isWrapping gap={6}>
                            <AppText variant="bodyStrong" style={styles.title}>
                                {habit.title}
                            </AppText>
                            {pill}
                        </Row>
                        <AppText variant="small" color="onSurfaceMuted">
                            {subtitle}
                        </AppText>
                    </View>
                    <StreakLabel
                        isLarge
                        dayCount={getCurrentStreak(habit.recentRuns, today)}
                        isMetToday={isMet}
                    />
                </Row>
                <StreakGrid runs={habit.recentRuns} today={today} />
                {children}
            </Touchable>
            {onCheck ? (
                <Touchable onPress={onCheck} {...markProps}>
                    {mark}
                </Touchable>
            ) : (
                <View accessible aria-disabled {...markProps}>
                    {mark}
                </View>
            )}
        </Card>
    );
};

// The mark is a sibling that lies over the content, because screen readers cannot reach a nested control.
const styles = StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg },
    header: { paddingLeft: 44 },
    titles: { flex: 1 },
    title: { flexShrink: 1 },
    mark: { position: 'absolute', top: 3, left: 0, padding: spacing.lg, paddingRight: spacing.sm },
});

export default HabitCard;
